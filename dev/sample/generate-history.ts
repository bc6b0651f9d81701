import { addDays, countDaysBetween, getYear, type LocalDate } from '@/domain/dates';
import type { BirdHistoryEntry, BirdStatus } from '@/domain/schemas/bird';

import type { GeneratorContext } from './generator-context';

const BROODY_DAYS = 24;
const MOULT_DAYS = 40;
/** No seasonal episode ends this close to a bird's final change. */
const MIN_FINAL_LAYING_DAYS = 60;

export interface HistoryOptions {
  arrivalDate: LocalDate;
  /** The change to the bird's current status, if that is not seasonal. */
  finalChange?: { date: LocalDate; status: BirdStatus };
}

/** Generates yearly moults and broody periods. `birdIndex` staggers them across the flock. */
export function generateHistory(
  { flockId, range, getRandom }: GeneratorContext,
  birdIndex: number,
  { arrivalDate, finalChange }: HistoryOptions,
): BirdHistoryEntry[] {
  const history: BirdHistoryEntry[] = [{ date: arrivalDate, status: 'laying', flockId }];

  function addEpisode(status: BirdStatus, earliestDate: LocalDate, dayCount: number): void {
    const start = addDays(earliestDate, Math.floor(getRandom() * 10));
    const end = addDays(start, dayCount);
    if (start <= arrivalDate || start > range.end) return;
    if (finalChange && countDaysBetween(end, finalChange.date) < MIN_FINAL_LAYING_DAYS) return;
    history.push({ date: start, status, flockId });
    if (end <= range.end) history.push({ date: end, status: 'laying', flockId });
  }

  for (let year = getYear(arrivalDate); year <= getYear(range.end); year++) {
    if (birdIndex % 5 === 0) addEpisode('broody', `${year}-05-01`, BROODY_DAYS);
    addEpisode('moulting', addDays(`${year}-08-10`, (birdIndex * 50) % 125), MOULT_DAYS);
  }
  return finalChange ? [...history, { ...finalChange, flockId }] : history;
}
