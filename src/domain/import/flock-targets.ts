import { memoize } from '../memoize';
import { DEFAULT_FLOCK_NAME, type Flock } from '../schemas/flock';
import { normalizeName } from '../text';
import { getUniqueNames } from '../unique-names';
import type { ImportContext } from './import-plan';

/** The flock id that the keeper chose for each flock name in a file. Null is a new flock. */
export type FlockChoices = ReadonlyMap<string, string | null>;

export interface FlockTarget {
  /** The flock's name in the file, or empty if the file gives none. */
  sourceName: string;
  flock: Flock;
  isNew: boolean;
}

/**
 * Finds the flock that receives the records filed under `sourceName`: the keeper's choice, or else
 * the flock of that name. Failing both, a file's only flock is the active one, and any other is new.
 */
function resolveFlockTarget(
  sourceName: string,
  isOnlyFlock: boolean,
  choices: FlockChoices | undefined,
  { flocks, activeFlockId, createdAt, createId }: ImportContext,
): FlockTarget {
  const uniqueNames = getUniqueNames(flocks);
  const namedFlock = flocks.find(
    (flock) => normalizeName(uniqueNames.get(flock.id) ?? flock.name) === normalizeName(sourceName),
  );
  const defaultId = namedFlock?.id ?? (isOnlyFlock || !sourceName ? activeFlockId : null);
  const flockId = choices?.has(sourceName) ? choices.get(sourceName) : defaultId;

  const storedFlock = flocks.find((flock) => flock.id === flockId);
  if (storedFlock) return { sourceName, flock: storedFlock, isNew: false };
  const flock = { id: createId(), name: sourceName || DEFAULT_FLOCK_NAME, createdAt };
  return { sourceName, flock, isNew: true };
}

/** Resolves the target of each distinct `flockName` in `records` once, on first use. */
export function createFlockResolver(
  records: readonly { flockName: string }[],
  choices: FlockChoices | undefined,
  context: ImportContext,
): { listTargets(): FlockTarget[]; getFlockId(flockName: string): string } {
  const names = [...new Set(records.map((record) => record.flockName))];
  const getTarget = memoize((name: string) =>
    resolveFlockTarget(name, names.length === 1, choices, context),
  );
  return {
    listTargets: () => names.map(getTarget),
    getFlockId: (name) => getTarget(name).flock.id,
  };
}

export function listNewFlocks(targets: readonly FlockTarget[]): Flock[] {
  return targets.filter((target) => target.isNew).map((target) => target.flock);
}
