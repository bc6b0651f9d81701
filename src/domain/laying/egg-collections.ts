import { sumBy } from '../collections';
import type { LocalDate } from '../dates';
import { isCountedDay, type TimelineDay } from './timeline';

/** The eggs gathered on `date`, which were laid over the `dayCount` days since the last collection. */
export interface EggCollection {
  date: LocalDate;
  eggCount: number;
  dayCount: number;
}

/** Omits a collection that follows an excluded day, since its `dayCount` is unknown. */
export function listCollections(timeline: readonly TimelineDay[]): EggCollection[] {
  const collections: EggCollection[] = [];
  let pendingDays: TimelineDay[] = [];
  for (const day of timeline) {
    pendingDays.push(day);
    const isCollectionDay = day.entry && (day.entry.spreadFrom ?? day.date) === day.date;
    if (!isCollectionDay) continue;
    if (pendingDays.every(isCountedDay)) {
      const eggCount = sumBy(pendingDays, ({ entry }) => entry?.total ?? 0);
      collections.push({ date: day.date, eggCount, dayCount: pendingDays.length });
    }
    pendingDays = [];
  }
  return collections;
}

export function sumEggs(collections: readonly EggCollection[]): number {
  return sumBy(collections, (collection) => collection.eggCount);
}

export function sumDays(collections: readonly EggCollection[]): number {
  return sumBy(collections, (collection) => collection.dayCount);
}

export function getEggsPerDay(collections: readonly EggCollection[]): number {
  return sumEggs(collections) / sumDays(collections);
}
