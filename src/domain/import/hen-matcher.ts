import { backdateArrival, getRemainingBirdCapacity } from '../birds';
import { isCreditable } from '../creditable-birds';
import type { LocalDate } from '../dates';
import { wasEverInFlock } from '../flock-membership';
import { filterByPreference } from '../ranking';
import type { Bird } from '../schemas/bird';
import type { ImportContext, ImportPlan } from './import-plan';
import { createBirdFinder, createImportedBird } from './imported-birds';

export interface HenMatch {
  name: string;
  outcome: 'matched' | 'added' | 'overLimit';
  /** Undefined if the bird limit leaves the hen out. */
  bird: Bird | undefined;
  firstDate: LocalDate;
  eggCount: number;
}

interface HenMatcher {
  /**
   * Records `count` eggs for the hen called `name`. Returns her id, or undefined if her eggs stay
   * uncredited. Calls must be in ascending order of `date`.
   */
  creditHen(name: string, count: number, flockId: string, date: LocalDate): string | undefined;
  listMatches(): HenMatch[];
}

/** Matches the names in one file to birds, and adds a hen for a new name while the limit allows. */
export function createHenMatcher(context: ImportContext): HenMatcher {
  const findBirds = createBirdFinder(context.birds);
  // A name can mean one bird in each flock, or one bird that has moved between flocks.
  const matchesByFlockAndName = new Map<string, HenMatch>();
  const matchesByBirdOrName = new Map<Bird | string, HenMatch>();
  let remainingCapacity = getRemainingBirdCapacity(context.birds, context.isPremium);

  function findBestMatch(name: string, flockId: string, date: LocalDate): Bird | undefined {
    const candidates = findBirds(name);
    const creditedBird = candidates.find(({ id }) => context.getDay(flockId, date)?.credits[id]);
    const [presentBird] = filterByPreference(candidates, [
      (bird) => wasEverInFlock(bird, flockId),
      (bird) => isCreditable(bird, flockId, date),
    ]);
    return creditedBird ?? presentBird;
  }

  function createMatch(
    name: string,
    storedBird: Bird | undefined,
    flockId: string,
    date: LocalDate,
  ): HenMatch {
    const match = { name, firstDate: date, eggCount: 0 };
    if (storedBird) return { ...match, outcome: 'matched', bird: storedBird };
    if (remainingCapacity === 0) return { ...match, outcome: 'overLimit', bird: undefined };
    remainingCapacity -= 1;
    const bird = createImportedBird({ name, flockId, status: 'laying' }, context);
    return { ...match, outcome: 'added', bird };
  }

  function matchHen(name: string, flockId: string, date: LocalDate): HenMatch {
    const storedBird = findBestMatch(name, flockId, date);
    const key = storedBird ?? name;
    const match = matchesByBirdOrName.get(key) ?? createMatch(name, storedBird, flockId, date);
    matchesByBirdOrName.set(key, match);
    return match;
  }

  return {
    creditHen(name, count, flockId, date) {
      const key = `${flockId}/${name}`;
      const match = matchesByFlockAndName.get(key) ?? matchHen(name, flockId, date);
      matchesByFlockAndName.set(key, match);
      match.eggCount += count;
      return match.bird?.id;
    },
    listMatches: () => [...matchesByBirdOrName.values()],
  };
}

export function planBirdWrites(
  matches: readonly HenMatch[],
): Pick<ImportPlan, 'newBirds' | 'birdChanges'> {
  return {
    newBirds: matches.flatMap(({ outcome, bird }) => (outcome === 'added' && bird ? [bird] : [])),
    birdChanges: matches.flatMap(({ bird, firstDate }) => {
      if (!bird) return [];
      const after = backdateArrival(bird, firstDate);
      return after === bird ? [] : [{ before: bird, after }];
    }),
  };
}
