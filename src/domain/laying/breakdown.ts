import { groupBy, sumBy } from '../collections';
import { isCreditable } from '../creditable-birds';
import type { LocalDate } from '../dates';
import { countUncredited } from '../eggs';
import type { Bird } from '../schemas/bird';
import type { EggDay } from '../schemas/egg-day';
import { normalizeName } from '../text';
import { getUniqueNames } from '../unique-names';

const UNKNOWN_BREED = 'Unknown';

export interface EggGroup {
  name: string;
  eggCount: number;
}

/** `uncreditedCount` plus the eggs of either list is the total. Both lists are in descending order. */
interface EggBreakdown {
  byHen: EggGroup[];
  byBreed: EggGroup[];
  uncreditedCount: number;
}

interface BreakdownInput {
  flockId: string;
  entries: readonly EggDay[];
  birds: readonly Bird[];
  today: LocalDate;
}

function compareGroups(first: EggGroup, second: EggGroup): number {
  return second.eggCount - first.eggCount;
}

/** Merges groups whose names differ only in case or white space, under the first spelling. */
function mergeGroups(groups: readonly EggGroup[]): EggGroup[] {
  return [...groupBy(groups, (group) => normalizeName(group.name)).values()].map((duplicates) =>
    duplicates.reduce((merged, { eggCount }) => ({
      ...merged,
      eggCount: merged.eggCount + eggCount,
    })),
  );
}

function countEggsByBird(entries: readonly EggDay[]): Map<string, number> {
  const eggCounts = new Map<string, number>();
  for (const { credits } of entries) {
    for (const [birdId, count] of Object.entries(credits)) {
      eggCounts.set(birdId, (eggCounts.get(birdId) ?? 0) + count);
    }
  }
  return eggCounts;
}

/** Includes the flock's current hens, and every other bird that is credited in `entries`. */
export function getEggBreakdown({ flockId, entries, birds, today }: BreakdownInput): EggBreakdown {
  const eggCounts = countEggsByBird(entries);
  const hens = birds
    .map((bird) => ({ ...bird, eggCount: eggCounts.get(bird.id) ?? 0 }))
    .filter((hen) => hen.eggCount > 0 || isCreditable(hen, flockId, today));
  const uniqueNames = getUniqueNames(hens);
  const byHen = hens.map(({ id, name, eggCount }) => ({
    name: uniqueNames.get(id) ?? name,
    eggCount,
  }));
  const byBreed = mergeGroups(
    hens.map(({ breed, eggCount }) => ({ name: breed ?? UNKNOWN_BREED, eggCount })),
  );
  return {
    byHen: byHen.sort(compareGroups),
    byBreed: byBreed.sort(compareGroups),
    uncreditedCount: sumBy(entries, countUncredited),
  };
}
