import { addDays, countDaysBetween, getYear, type DateRange, type LocalDate } from '@/domain/dates';

/** The inputs for generating one flock's records. */
export interface GeneratorContext {
  flockId: string;
  henCount: number;
  /** `end` is today. */
  range: DateRange;
  /** Returns a seeded number in [0, 1). */
  getRandom(): number;
  createId(): string;
}

/** Returns 1 on `peakMonthDay` (`MM-DD`), -1 half a year from it, and a cosine in between. */
export function getSeasonalFactor(date: LocalDate, peakMonthDay: string): number {
  const dayOffset = countDaysBetween(`${getYear(date)}-${peakMonthDay}`, date);
  return Math.cos((2 * Math.PI * dayOffset) / 365);
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Lists ascending dates in `range`, `intervalDays` apart, the last `offsetDays` before its end. */
export function listPeriodicDates(
  range: DateRange,
  intervalDays: number,
  offsetDays: number,
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (
    let date = addDays(range.end, -offsetDays);
    date >= range.start;
    date = addDays(date, -intervalDays)
  ) {
    dates.push(date);
  }
  return dates.reverse();
}
