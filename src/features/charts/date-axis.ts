import type { DateRange } from '@/domain/dates';
import type { AxisLabel } from '@/ui/chart/plot';
import { formatDate } from '@/ui/format';

const LABEL_COUNT = 4;

/** Labels every one of `buckets` with the initial of its weekday. */
export function listWeekdayLabels(buckets: readonly DateRange[]): AxisLabel[] {
  return buckets.map(({ start }, index) => ({ index, text: formatDate(start, 'weekdayInitial') }));
}

/** Labels every second one of `buckets` with its month. */
export function listMonthLabels(buckets: readonly DateRange[]): AxisLabel[] {
  return buckets.flatMap(({ start }, index) =>
    index % 2 === 0 ? { index, text: formatDate(start, 'month') } : [],
  );
}

/** Labels up to `LABEL_COUNT` evenly spaced `buckets` with their first day. */
export function listDateLabels(buckets: readonly DateRange[]): AxisLabel[] {
  const step = Math.ceil(buckets.length / LABEL_COUNT);
  const offset = Math.floor(((buckets.length - 1) % step) / 2);
  return buckets.flatMap(({ start }, index) =>
    index % step === offset ? { index, text: formatDate(start, 'dayMonth') } : [],
  );
}
