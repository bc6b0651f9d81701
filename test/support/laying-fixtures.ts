import { addDays, getTrailingRange, isInRange, type DateRange } from '@/domain/dates';
import { createEggDay } from '@/domain/eggs';
import { buildTimeline, getLookupRange } from '@/domain/laying/timeline';
import type { EggDay } from '@/domain/schemas/egg-day';
import type { WeatherDay } from '@/domain/schemas/weather-day';

export const TODAY = '2026-06-30';
export const FLOCK_ID = 'garden';

export function repeatTotal(total: number | null, dayCount: number) {
  return Array<number | null>(dayCount).fill(total);
}

/** Creates entries for consecutive days through `lastDate`. A null total is a day with no entry. */
export function createEntries(totals: (number | null)[], lastDate = TODAY): EggDay[] {
  return totals.flatMap((total, index) => {
    const date = addDays(lastDate, index + 1 - totals.length);
    return total === null ? [] : { ...createEggDay(FLOCK_ID, date), total };
  });
}

export function createCreditedEntry(date: string, total: number, credits: EggDay['credits']) {
  return { ...createEggDay(FLOCK_ID, date), total, credits };
}

/** Passes `buildTimeline` only the entries that the app queries for `range`. */
export function createTimeline(
  allEntries: EggDay[],
  range: DateRange,
  awayPeriods: DateRange[] = [],
) {
  const entries = allEntries.filter((entry) => isInRange(entry.date, getLookupRange(range)));
  return buildTimeline({ entries, awayPeriods, today: TODAY }, range);
}

/** Creates the timeline of the `totals.length` days through `TODAY`. */
export function createTrailingTimeline(totals: (number | null)[], awayPeriods: DateRange[] = []) {
  return createTimeline(createEntries(totals), getTrailingRange(TODAY, totals.length), awayPeriods);
}

export function createWeatherDay(date: string, highC: number, lowC: number): WeatherDay {
  return { flockId: FLOCK_ID, date, highC, lowC, conditions: 'Clear', source: 'manual' };
}
