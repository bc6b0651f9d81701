import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChickBatch, ChickPhoto } from '@/domain/schemas/chicks';
import { TouchableCard } from '@/ui/card';
import { formatDate } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStylesHook, RADIUS } from '@/ui/theme';

import { useOpenScreen } from '../common/use-open-screen';
import { StoredPhoto } from '../photos/stored-photo';
import { formatBatchAge } from './chick-text';

/** One entry of the photo timeline. */
export function PhotoCard({ batch, photo }: { batch: ChickBatch; photo: ChickPhoto }): ReactNode {
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const ageText = formatBatchAge(batch, photo.takenOn);
  const dateText = formatDate(photo.takenOn);
  return (
    <TouchableCard
      label={`Photo, ${ageText}, ${dateText}`}
      onPress={() => openScreen(`/chick-photo/${batch.id}/${photo.id}`)}
    >
      <Row justify="space-between" wrap>
        <Text variant="strong">{ageText}</Text>
        <Text variant="caption">{dateText}</Text>
      </Row>
      <View style={styles.frame}>
        <StoredPhoto fileName={photo.uri} description="" style={StyleSheet.absoluteFill} />
      </View>
    </TouchableCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.chip,
  },
}));
