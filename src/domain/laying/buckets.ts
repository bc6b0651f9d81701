import { groupBy, sumBy } from '../collections';
import { getMonth, isInRange, type DateRange, type LocalDate } from '../dates';
import { getWeekStart } from '../months';
import type { WeatherDay } from '../schemas/weather-day';
import { summarizeLaying, type LayingSummary } from './summary';
import type { TimelineDay } from './timeline';

export type BucketSize = 'day' | 'week' | 'month';
export type BucketKind = 'eggs' | 'spread' | 'zero' | 'away' | 'noEntry';

/** The consecutive days that one bar of a chart represents. */
export interface Bucket extends DateRange, LayingSummary {
  kind: BucketKind;
}

export type Temperatures = Pick<WeatherDay, 'highC' | 'lowC'>;

function classifyBucket(days: readonly TimelineDay[]): BucketKind {
  if (days.every((day) => day.entry?.spreadFrom)) return 'spread';
  if (days.some((day) => day.entry?.total)) return 'eggs';
  if (days.some((day) => day.entry)) return 'zero';
  return days.some((day) => day.kind === 'away') ? 'away' : 'noEntry';
}

export function hasEntry({ kind }: Bucket): boolean {
  return kind !== 'away' && kind !== 'noEntry';
}

/** `firstWeekday` is 0 for Sunday. The first and last bucket can be incomplete. */
export function groupIntoBuckets(
  timeline: readonly TimelineDay[],
  size: BucketSize,
  firstWeekday = 0,
): Bucket[] {
  function getBucketKey(date: LocalDate): string {
    if (size === 'day') return date;
    return size === 'week' ? getWeekStart(date, firstWeekday) : getMonth(date);
  }

  return [...groupBy(timeline, (day) => getBucketKey(day.date)).values()].map((days) => ({
    start: days[0]!.date,
    end: days.at(-1)!.date,
    kind: classifyBucket(days),
    ...summarizeLaying(days),
  }));
}

/** Returns the mean high and low of the `weatherDays` in `range`, or null if there are none. */
export function getMeanTemperatures(
  weatherDays: readonly WeatherDay[],
  range: DateRange,
): Temperatures | null {
  const days = weatherDays.filter((day) => isInRange(day.date, range));
  if (days.length === 0) return null;
  return {
    highC: sumBy(days, (day) => day.highC) / days.length,
    lowC: sumBy(days, (day) => day.lowC) / days.length,
  };
}
