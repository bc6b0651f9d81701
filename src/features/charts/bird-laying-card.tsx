import { useDeferredValue, type ReactNode } from 'react';

import { isInCare } from '@/domain/birds';
import { getTrailingRange, isInRange } from '@/domain/dates';
import { countBirdEggs } from '@/domain/eggs';
import { findFirstEggDate, findLastEggDate } from '@/domain/laying/bird-entries';
import type { Bird } from '@/domain/schemas/bird';
import { useDays } from '@/store/hooks';
import { Card } from '@/ui/card';
import { formatDate, formatNumber } from '@/ui/format';
import { Row } from '@/ui/layout';
import { StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { BirdTrend } from './bird-trend';
import { MONTH_DAYS, WEEK_DAYS } from './chart-period';
import { NO_VALUE } from './chart-text';

function EggDateRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${label} ${value}`} justify="space-between" wrap>
      <Text color="textMuted">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

export function BirdLayingCard({ bird }: { bird: Bird }): ReactNode {
  const today = useToday();
  // The all-time figures decode every month, so the first render reads only the recent days.
  const hasAllEntries = useDeferredValue(true, false);
  const entries = useDays('eggDays', {
    range: hasAllEntries ? undefined : getTrailingRange(today, MONTH_DAYS),
  });
  const firstEggDate = findFirstEggDate(entries, bird.id);
  const lastEggDate = findLastEggDate(entries, bird.id);
  if (bird.status === 'rooster' && !lastEggDate) return null;

  function formatRecentEggCount(dayCount: number): string {
    const range = getTrailingRange(today, dayCount);
    const recentEntries = entries.filter((entry) => isInRange(entry.date, range));
    return formatNumber(countBirdEggs(recentEntries, bird.id));
  }

  const allTimeValue = hasAllEntries ? formatNumber(countBirdEggs(entries, bird.id)) : NO_VALUE;
  return (
    <Card title="Credited eggs" testID="bird-laying">
      <StatRow
        stats={[
          { value: formatRecentEggCount(WEEK_DAYS), label: 'in 7 d' },
          { value: formatRecentEggCount(MONTH_DAYS), label: 'in 30 d' },
          { value: allTimeValue, label: 'all time' },
        ]}
      />
      {firstEggDate && lastEggDate && (
        <>
          <EggDateRow
            label="First egg"
            value={hasAllEntries ? formatDate(firstEggDate) : NO_VALUE}
          />
          <EggDateRow label="Last credited egg" value={formatDate(lastEggDate)} />
          <BirdTrend bird={bird} />
        </>
      )}
      {hasAllEntries && !lastEggDate && isInCare(bird.status) && (
        <Text variant="caption">When you know an egg is hers, tap her name on Today.</Text>
      )}
    </Card>
  );
}
