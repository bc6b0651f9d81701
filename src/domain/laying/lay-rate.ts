import { findHistoryEntry, getArrivalDate } from '../birds';
import type { DateRange, LocalDate } from '../dates';
import { MIN_DATE } from '../limits';
import type { Bird, BirdStatus } from '../schemas/bird';
import type { EggDay } from '../schemas/egg-day';
import { findFirstEggDate } from './bird-entries';
import { isCountedDay, type TimelineDay } from './timeline';

export const LAYER_STATUSES: readonly BirdStatus[] = ['laying', 'broody', 'moulting'];

interface LayRateInput {
  flockId: string;
  timeline: readonly TimelineDay[];
  birds: readonly Bird[];
  /** The entries of all flocks in `getFirstEggLookupRange`, in ascending date order. */
  firstEggEntries: readonly EggDay[];
}

function wasPointOfLay({ history }: Bird, range: DateRange): boolean {
  return history.some(({ status }, index) => {
    const statusEndDate = history[index + 1]?.date ?? range.end;
    return status === 'pointOfLay' && statusEndDate >= range.start;
  });
}

/** Widens `range` back to the arrival of every bird that was at point of lay during it. */
export function getFirstEggLookupRange(birds: readonly Bird[], range: DateRange): DateRange {
  const [start = range.start] = birds
    .filter((bird) => wasPointOfLay(bird, range))
    .map((bird) => getArrivalDate(bird) ?? MIN_DATE)
    .sort();
  return { start, end: range.end };
}

/**
 * Returns eggs per hen-day over the counted days of `timeline`, or null if there is no hen-day.
 * A collection is an entry and the days without one before it. It is excluded if any of its days
 * has no recorded hen, since the eggs of that day have no denominator.
 */
export function getLayRate({
  flockId,
  timeline,
  birds,
  firstEggEntries,
}: LayRateInput): number | null {
  const firstEggDates = new Map(
    birds.map((bird) => [bird.id, findFirstEggDate(firstEggEntries, bird.id)]),
  );

  function isLayer(bird: Bird, date: LocalDate): boolean {
    const state = findHistoryEntry(bird, date);
    if (state?.flockId !== flockId) return false;
    if (state.status !== 'pointOfLay') return LAYER_STATUSES.includes(state.status);
    const firstEggDate = firstEggDates.get(bird.id);
    return firstEggDate !== undefined && firstEggDate <= date;
  }

  // The hen count can differ from that of the day before only on these dates.
  const changeDates = new Set(
    birds.flatMap((bird) => [
      getArrivalDate(bird),
      firstEggDates.get(bird.id),
      ...bird.history.map((entry) => entry.date),
    ]),
  );

  let henCount: number | undefined;
  let eggCount = 0;
  let henDayCount = 0;
  let isCollectionExcluded = false;
  for (const day of timeline) {
    const { date, entry } = day;
    if (henCount === undefined || changeDates.has(date)) {
      henCount = birds.filter((bird) => isLayer(bird, date)).length;
    }
    if (!isCountedDay(day)) continue;
    if (henCount === 0) isCollectionExcluded = true;
    if (!isCollectionExcluded) {
      eggCount += entry?.total ?? 0;
      henDayCount += henCount;
    }
    if (entry) isCollectionExcluded = false;
  }
  return henDayCount > 0 ? eggCount / henDayCount : null;
}
