import { countUncredited, createEggDay } from '../eggs';
import { MAX_EGGS_PER_DAY } from '../limits';
import type { EggDay } from '../schemas/egg-day';
import type { DayChange } from './import-plan';

/**
 * Returns the day as it was before the import, plus the eggs and credits that `currentDay` has
 * gained since. Returns null if that leaves no entry. `birdIds` holds every bird that still exists.
 */
export function revertDay(
  { before, after }: DayChange,
  currentDay: EggDay | undefined,
  birdIds: ReadonlySet<string>,
): EggDay | null {
  const addedEggCount = Math.max(0, (currentDay?.total ?? 0) - after.total);
  if (!before && addedEggCount === 0) return null;

  const originalDay = before ?? createEggDay(after.flockId, after.date);
  const originalCredits = Object.entries(originalDay.credits).filter(([id]) => birdIds.has(id));
  const day = {
    ...originalDay,
    total: Math.min(MAX_EGGS_PER_DAY, originalDay.total + addedEggCount),
    credits: Object.fromEntries(originalCredits),
  };
  for (const [birdId, count] of Object.entries(currentDay?.credits ?? {})) {
    // A credit given to an imported egg goes with that egg.
    const addedCount = Math.min(count - (after.credits[birdId] ?? 0), countUncredited(day));
    if (addedCount > 0) day.credits[birdId] = (day.credits[birdId] ?? 0) + addedCount;
  }
  return day;
}
