import { addDays, type DateRange } from './dates';

/** Splits `range` into consecutive ranges of `dayCount` days. The last one can be shorter. */
export function splitRange(range: DateRange, dayCount: number): DateRange[] {
  const ranges: DateRange[] = [];
  for (let start = range.start; start <= range.end; start = addDays(start, dayCount)) {
    const end = addDays(start, dayCount - 1);
    ranges.push({ start, end: end < range.end ? end : range.end });
  }
  return ranges;
}
