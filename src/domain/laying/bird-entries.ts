import { groupBy } from '../collections';
import type { LocalDate } from '../dates';
import { countBirdEggs, createEggDay } from '../eggs';
import { isInFlockOn } from '../flock-membership';
import type { Bird } from '../schemas/bird';
import type { EggDay } from '../schemas/egg-day';

/** `entries` must be in ascending date order. */
export function findFirstEggDate(
  entries: readonly EggDay[],
  birdId: string,
): LocalDate | undefined {
  return entries.find((entry) => birdId in entry.credits)?.date;
}

/** `entries` must be in ascending date order. */
export function findLastEggDate(entries: readonly EggDay[], birdId: string): LocalDate | undefined {
  return entries.findLast((entry) => birdId in entry.credits)?.date;
}

function isBirdPresent(bird: Bird, entry: EggDay): boolean {
  return bird.id in entry.credits || isInFlockOn(bird, entry.flockId, entry.date);
}

/**
 * Reduces the `entries` of all flocks to one entry for each logged day on which `bird` was present.
 * Its total is the number of eggs credited to the bird.
 */
export function listBirdEntries(entries: readonly EggDay[], bird: Bird): EggDay[] {
  const entriesByDate = groupBy(
    entries.filter((entry) => isBirdPresent(bird, entry)),
    (entry) => entry.date,
  );
  return [...entriesByDate].map(([date, dayEntries]) => ({
    ...createEggDay(bird.flockId, date),
    total: countBirdEggs(dayEntries, bird.id),
  }));
}
