import { addDays, countDaysBetween, getTrailingRange, type DateRange } from '../dates';
import { countEggs } from '../eggs';
import { isCountedDay, listEntries, type TimelineDay } from './timeline';

export interface LayingSummary {
  eggCount: number;
  /** Null when every day is excluded. */
  eggsPerDay: number | null;
  /** The days with no entry that `eggsPerDay` includes. */
  gapDayCount: number;
  excludedDayCount: number;
}

export function summarizeLaying(timeline: readonly TimelineDay[]): LayingSummary {
  const entries = listEntries(timeline);
  const eggCount = countEggs(entries);
  const countedDayCount = timeline.filter(isCountedDay).length;
  return {
    eggCount,
    eggsPerDay: countedDayCount > 0 ? eggCount / countedDayCount : null,
    gapDayCount: countedDayCount - entries.length,
    excludedDayCount: timeline.length - countedDayCount,
  };
}

/** Returns the range of the same length that ends on the day before `start`. */
export function getPrecedingRange({ start, end }: DateRange): DateRange {
  return getTrailingRange(addDays(start, -1), countDaysBetween(start, end) + 1);
}

/**
 * Returns the change in eggs per day as a fraction of the `previous` period's value.
 * It is Infinity for an increase from 0, and null if either period has no counted day.
 */
export function getLayingChange(
  previous: readonly TimelineDay[],
  current: readonly TimelineDay[],
): number | null {
  const previousRate = summarizeLaying(previous).eggsPerDay;
  const currentRate = summarizeLaying(current).eggsPerDay;
  if (previousRate === null || currentRate === null) return null;
  return currentRate === previousRate ? 0 : (currentRate - previousRate) / previousRate;
}
