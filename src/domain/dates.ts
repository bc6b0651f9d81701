import { lightFormat } from 'date-fns/lightFormat';

/** A calendar day with no time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar day of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

/** Returns the instant at which the device's clock shows `time` (`HH:mm`) on `date`. */
export function toInstant(date: LocalDate, time = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}

// Day arithmetic runs in UTC, where every day has 24 hours, so a clock change cannot affect it.
function formatUtcDate(timestamp: number): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  const timestamp = Date.parse(text);
  return !Number.isNaN(timestamp) && formatUtcDate(timestamp) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns `end` minus `start` in days: 0 for equal dates, negative when `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Returns the range of `dayCount` days whose last day is `end`. */
export function getTrailingRange(end: LocalDate, dayCount: number): DateRange {
  return { start: addDays(end, 1 - dayCount), end };
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(year: number): DateRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** Returns the month of `date` as `YYYY-MM`. */
export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Both bounds are inclusive. The result is empty if `lastYear` is before `firstYear`. */
export function listYearsDescending(firstYear: number, lastYear: number): number[] {
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => lastYear - index);
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  const length = Math.max(0, countDaysBetween(start, end) + 1);
  return Array.from({ length }, (_, index) => addDays(start, index));
}

/** Splits `range` into consecutive ranges of `dayCount` days. The last one can be shorter. */
export function splitRange(range: DateRange, dayCount: number): DateRange[] {
  const ranges: DateRange[] = [];
  for (let start = range.start; start <= range.end; start = addDays(start, dayCount)) {
    const end = addDays(start, dayCount - 1);
    ranges.push({ start, end: end < range.end ? end : range.end });
  }
  return ranges;
}

export function isInRange(date: LocalDate, { start, end }: DateRange): boolean {
  return start <= date && date <= end;
}

export function hasOverlap(first: DateRange, second: DateRange): boolean {
  return first.start <= second.end && second.start <= first.end;
}

/** Sort comparator for ascending dates or ISO timestamps. */
export function compareDates(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Sort comparator for ascending `date`. */
export function compareByDate(first: { date: LocalDate }, second: { date: LocalDate }): number {
  return compareDates(first.date, second.date);
}

export function indexByDate<Item extends { date: LocalDate }>(
  items: readonly Item[],
): Map<LocalDate, Item> {
  return new Map(items.map((item) => [item.date, item]));
}
