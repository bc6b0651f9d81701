import {
  addDays,
  countDaysBetween,
  indexByDate,
  isInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '../dates';
import type { EggDay } from '../schemas/egg-day';

/** The longest run of days with no entry that averages and rates include. */
export const MAX_COUNTED_GAP_DAYS = 14;

/**
 * `shortGap` is a day in a run of at most `MAX_COUNTED_GAP_DAYS` days with no entry.
 * `unrecorded` is a day in a longer run, a day before the first entry, or an unlogged today.
 */
type DayKind = 'logged' | 'shortGap' | 'away' | 'unrecorded';

export interface TimelineDay {
  date: LocalDate;
  kind: DayKind;
  entry?: EggDay;
}

/** One flock's egg records. */
export interface EggLog {
  /** In ascending date order. */
  entries: readonly EggDay[];
  awayPeriods: readonly DateRange[];
  today: LocalDate;
}

/** Widens `range` enough to measure a run of days with no entry that crosses either bound. */
export function getLookupRange({ start, end }: DateRange): DateRange {
  return { start: addDays(start, -MAX_COUNTED_GAP_DAYS), end: addDays(end, MAX_COUNTED_GAP_DAYS) };
}

/** Returns true if averages and rates include `day`. */
export function isCountedDay(day: TimelineDay): boolean {
  return day.kind === 'logged' || day.kind === 'shortGap';
}

export function listEntries(timeline: readonly TimelineDay[]): EggDay[] {
  return timeline.flatMap((day) => day.entry ?? []);
}

/** Today is not over, so it ends a run whether or not it has an entry. */
function listShortGapDates(entries: readonly EggDay[], today: LocalDate): LocalDate[] {
  const pastDates = entries.map((entry) => entry.date).filter((date) => date < today);
  return pastDates.flatMap((date, index) => {
    const gapDayCount = countDaysBetween(date, pastDates[index + 1] ?? today) - 1;
    if (gapDayCount === 0 || gapDayCount > MAX_COUNTED_GAP_DAYS) return [];
    return listDates({ start: addDays(date, 1), end: addDays(date, gapDayCount) });
  });
}

/** Classifies every day of `range`. `entries` must cover `getLookupRange(range)`. */
export function buildTimeline(
  { entries, awayPeriods, today }: EggLog,
  range: DateRange,
): TimelineDay[] {
  const shortGapDates = new Set(listShortGapDates(entries, today));

  function classifyMissingDay(date: LocalDate): DayKind {
    if (awayPeriods.some((period) => isInRange(date, period))) return 'away';
    return shortGapDates.has(date) ? 'shortGap' : 'unrecorded';
  }

  const entriesByDate = indexByDate(entries);
  return listDates(range).map((date) => {
    const entry = entriesByDate.get(date);
    return { date, entry, kind: entry ? 'logged' : classifyMissingDay(date) };
  });
}
