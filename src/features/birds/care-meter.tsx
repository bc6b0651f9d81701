import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countBirdsInCare } from '@/domain/birds';
import { STANDARD_BIRD_LIMIT } from '@/domain/limits';
import { useIsPremium, useRecords } from '@/store/hooks';
import { formatNumber } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStylesHook, RADIUS, SPACING } from '@/ui/theme';

function MeterSegments({ filledCount }: { filledCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden fill gap="xs" style={styles.segments}>
      {Array.from({ length: STANDARD_BIRD_LIMIT }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </Row>
  );
}

/** Shows the birds in care across all flocks, against the limit on the standard tier. */
export function CareMeter(): ReactNode {
  const styles = useStyles();
  const isPremium = useIsPremium();
  const birdCount = countBirdsInCare(useRecords('birds'));
  const label = useRecords('flocks').length > 1 ? 'Birds in care, all flocks' : 'Birds in care';
  return (
    <Column gap="sm" style={styles.meter}>
      <Row testID="care-meter" justify="space-between">
        <Text variant="caption">{label}</Text>
        {!isPremium && <MeterSegments filledCount={birdCount} />}
        <Text variant="label" color="textMuted" style={styles.count}>
          {isPremium ? formatNumber(birdCount) : `${birdCount}/${STANDARD_BIRD_LIMIT}`}
        </Text>
      </Row>
      {!isPremium && birdCount > STANDARD_BIRD_LIMIT && (
        <Text variant="small">You can still edit every bird. Adding more takes Premium.</Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  meter: { paddingHorizontal: SPACING.xs },
  segments: { minWidth: 60 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.border },
  filled: { backgroundColor: colors.bar },
  count: { flexShrink: 0 },
}));
