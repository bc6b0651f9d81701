import type { Bucket, BucketSize } from '@/domain/laying/buckets';
import type { LayingSummary } from '@/domain/laying/summary';
import type { Reading } from '@/ui/chart/reading-list-sheet';
import {
  formatCount,
  formatDate,
  formatDateRange,
  formatNumber,
  preventLineBreaks,
} from '@/ui/format';

export function formatEggsPerDay(eggsPerDay: number): string {
  return `${formatNumber(eggsPerDay, 1)} a day`;
}

export function formatHours(hours: number): string {
  return preventLineBreaks(`${formatNumber(hours, 1)} h`);
}

export function describeCoverage({ gapDayCount, excludedDayCount }: LayingSummary): string {
  if (gapDayCount + excludedDayCount === 0) return 'Every day has an entry';
  return `${formatCount(gapDayCount, 'day')} counted without an entry, ${formatNumber(excludedDayCount)} left out`;
}

function describeEggs({ kind, eggCount }: Bucket): string {
  if (kind === 'away') return 'away';
  return kind === 'noEntry' ? 'no entry' : formatCount(eggCount, 'egg');
}

export function describeBucket(bucket: Bucket, size: BucketSize): Reading {
  const value = describeEggs(bucket);
  if (size === 'day') {
    const subtitle = bucket.kind === 'spread' ? 'Spread from one collection' : undefined;
    return { title: formatDate(bucket.start, 'weekdayDayMonth'), value, subtitle };
  }
  return {
    title: formatDateRange(bucket),
    value,
    subtitle: bucket.eggsPerDay === null ? undefined : formatEggsPerDay(bucket.eggsPerDay),
  };
}
