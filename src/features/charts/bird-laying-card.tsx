import { useDeferredValue, useMemo, type ReactNode } from 'react';

import { isInCare } from '@/domain/birds';
import {
  addDays,
  getMonth,
  getTrailingRange,
  isInRange,
  type DateRange,
  type LocalDate,
} from '@/domain/dates';
import { countBirdEggs } from '@/domain/eggs';
import { findFirstEggDate, findLastEggDate } from '@/domain/laying/bird-entries';
import { MIN_DATE } from '@/domain/limits';
import { DAYS_PER_WEEK, getMonthRange } from '@/domain/months';
import type { Bird } from '@/domain/schemas/bird';
import type { EggDay } from '@/domain/schemas/egg-day';
import { DebouncedStoreUpdates } from '@/store/debounced-store-updates';
import { useDays } from '@/store/hooks';
import { Card } from '@/ui/card';
import { formatDate, formatNumber, NO_VALUE } from '@/ui/format';
import { Row } from '@/ui/layout';
import { StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { BirdTrend } from './bird-trend';
import { MONTH_DAYS } from './chart-period';

/** A restored entry can be dated after today. */
const MAX_DATE = '9999-12-31';
const EMPTY_RANGE = { start: MAX_DATE, end: MIN_DATE };

function EggDateRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${label} ${value}`} justify="space-between" wrap>
      <Text color="textMuted">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

interface BirdEggs {
  entries: readonly EggDay[];
  eggCount: number;
  firstEggDate: LocalDate | undefined;
  lastEggDate: LocalDate | undefined;
}

function useBirdEggs(birdId: string, range: DateRange): BirdEggs {
  const entries = useDays('eggDays', { range });
  return useMemo(
    () => ({
      entries,
      eggCount: countBirdEggs(entries, birdId),
      firstEggDate: findFirstEggDate(entries, birdId),
      lastEggDate: findLastEggDate(entries, birdId),
    }),
    [entries, birdId],
  );
}

export function BirdLayingCard({ bird }: { bird: Bird }): ReactNode {
  const today = useToday();
  // The all-time figures decode every month, so the first render reads only the recent days.
  const hasAllEntries = useDeferredValue(true, false);
  // An egg tap changes only the current month, so it does not count the earlier months again.
  const recentStart = getMonthRange(getMonth(addDays(today, -MONTH_DAYS))).start;
  const recent = useBirdEggs(bird.id, { start: recentStart, end: MAX_DATE });
  const earlierRange = { start: MIN_DATE, end: addDays(recentStart, -1) };
  const earlier = useBirdEggs(bird.id, hasAllEntries ? earlierRange : EMPTY_RANGE);
  const firstEggDate = earlier.firstEggDate ?? recent.firstEggDate;
  const lastEggDate = recent.lastEggDate ?? earlier.lastEggDate;
  if (bird.status === 'rooster' && !lastEggDate) return null;

  function formatRecentEggCount(dayCount: number): string {
    const range = getTrailingRange(today, dayCount);
    const entries = recent.entries.filter((entry) => isInRange(entry.date, range));
    return formatNumber(countBirdEggs(entries, bird.id));
  }

  const allTimeValue = hasAllEntries ? formatNumber(earlier.eggCount + recent.eggCount) : NO_VALUE;
  return (
    <Card title="Credited eggs">
      <StatRow
        stats={[
          { value: formatRecentEggCount(DAYS_PER_WEEK), label: 'in 7 d' },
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
          <DebouncedStoreUpdates>
            <BirdTrend bird={bird} />
          </DebouncedStoreUpdates>
        </>
      )}
      {hasAllEntries && !lastEggDate && isInCare(bird.status) && (
        <Text variant="caption">When you know an egg is hers, tap her name on Today.</Text>
      )}
    </Card>
  );
}
