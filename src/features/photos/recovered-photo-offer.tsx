import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { setDeviceState } from '@/store/commands/settings';
import { useDeviceState, useStore } from '@/store/hooks';
import { RECOVERED_PHOTO_STATE } from '@/store/photo-recovery';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/theme';

import { StoredPhoto } from './stored-photo';

/** Offers the photo that `usePendingPhotoRecovery` stored. Renders nothing if there is none. */
export function RecoveredPhotoOffer({ onAccept }: { onAccept(fileName: string): void }): ReactNode {
  const store = useStore();
  const fileName = useDeviceState(RECOVERED_PHOTO_STATE);
  if (fileName === null) return null;

  function clearOffer(): void {
    void store.execute(setDeviceState, { key: RECOVERED_PHOTO_STATE, value: null });
  }

  return (
    <Card>
      <Row gap="md">
        <StoredPhoto fileName={fileName} description="The recovered photo" style={styles.photo} />
        <Text>The app closed before this photo was added.</Text>
      </Row>
      <Row wrap>
        <Button
          label="Use this photo"
          variant="secondary"
          onPress={() => {
            onAccept(fileName);
            clearOffer();
          }}
        />
        <Button label="Discard it" variant="text" onPress={clearOffer} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 72, height: 72, borderRadius: RADIUS.field } });
