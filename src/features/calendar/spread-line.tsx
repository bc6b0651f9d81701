import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStoreSelector } from '@/store/hooks';
import type { DayKey } from '@/store/transaction';
import { Button } from '@/ui/button';
import { formatDate } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';

import { useSpreadActions } from './use-spread-actions';

/** Marks a day whose total is a share of one collection. */
export function SpreadLine({ flockId, date }: DayKey): ReactNode {
  const { revertSpread } = useSpreadActions();
  const collectionDate = useStoreSelector(
    (store) => store.getDay('eggDays', flockId, date)?.spreadFrom,
  );
  if (!collectionDate) return null;
  return (
    <Row gap="xs" justify="center" wrap style={styles.line}>
      <Text variant="caption">
        {date === collectionDate
          ? 'Spread over earlier days'
          : `Spread from ${formatDate(collectionDate)}`}
      </Text>
      <Button
        label="Put back"
        variant="text"
        onPress={() => revertSpread({ flockId, date: collectionDate })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginVertical: -SPACING.sm } });
