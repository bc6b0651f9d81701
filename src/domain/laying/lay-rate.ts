import { findHistoryEntry, getArrivalDate } from '../birds';
import { sumBy } from '../collections';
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
 * Eggs from a day with no recorded hen are excluded, since they have no denominator.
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

  const days = timeline
    .filter(isCountedDay)
    .map(({ date, entry }) => ({
      eggCount: entry?.total ?? 0,
      henCount: birds.filter((bird) => isLayer(bird, date)).length,
    }))
    .filter((day) => day.henCount > 0);
  if (days.length === 0) return null;
  return sumBy(days, (day) => day.eggCount) / sumBy(days, (day) => day.henCount);
}
