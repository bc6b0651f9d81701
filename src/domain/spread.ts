import { addDays, isInRange, listDates, type DateRange, type LocalDate } from './dates';
import { applyTotal, countCredited, countUncredited, createEggDay } from './eggs';
import { sumBy } from './collections';
import type { EggDay } from './schemas/egg-day';

/** A longer gap is a break in record keeping, not eggs left in the nest. */
const MAX_MISSED_DAYS = 30;

/** Returns the days before `collectionDate` that can affect its spread. */
export function getSpreadWindow(collectionDate: LocalDate): DateRange {
  return { start: addDays(collectionDate, -MAX_MISSED_DAYS - 1), end: addDays(collectionDate, -1) };
}

/**
 * Lists the days without an entry directly before `collectionDate`, back to the previous entry or
 * away day. `earlierDays` are the flock's entries in the spread window.
 */
export function listMissedDates(
  collectionDate: LocalDate,
  earlierDays: readonly EggDay[],
  awayPeriods: readonly DateRange[],
): LocalDate[] {
  const previousDate = earlierDays.at(-1)?.date;
  if (!previousDate) return [];
  const gapDates = listDates({ start: addDays(previousDate, 1), end: addDays(collectionDate, -1) });
  const lastAwayIndex = gapDates.findLastIndex((date) =>
    awayPeriods.some((period) => isInRange(date, period)),
  );
  return gapDates.slice(lastAwayIndex + 1);
}

/**
 * Divides the collection's total evenly over `missedDates` and its own day. Later days take the
 * remainder, and credited eggs stay. Returns the changed days, or none if no egg would move.
 */
export function planSpread(collection: EggDay, missedDates: readonly LocalDate[]): EggDay[] {
  const missedCount = missedDates.length;
  const keptCount = Math.max(
    countCredited(collection),
    Math.ceil(collection.total / (missedCount + 1)),
  );
  const movedCount = collection.total - keptCount;
  if (movedCount === 0) return [];

  const spreadFrom = collection.date;
  const filledDays = missedDates.map((date, index) => ({
    ...createEggDay(collection.flockId, date),
    total: Math.floor((movedCount + index) / missedCount),
    spreadFrom,
  }));
  return [...filledDays, { ...collection, total: keptCount, spreadFrom }];
}

/**
 * Returns the days that remain after the uncredited eggs of `filledDays` go back to `collection`.
 * A filled day remains only if it has been credited since.
 */
export function planUnspread(collection: EggDay, filledDays: readonly EggDay[]): EggDay[] {
  const creditedDays = filledDays
    .map((day) => ({ ...day, total: countCredited(day) }))
    .filter((day) => day.total > 0);
  const restoredCollection = applyTotal(
    collection,
    collection.total + sumBy(filledDays, countUncredited),
  );
  return [...creditedDays, restoredCollection].map((day) => ({ ...day, spreadFrom: null }));
}
