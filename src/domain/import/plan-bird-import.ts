import { getRemainingBirdCapacity, isInCare } from '../birds';
import { wasEverInFlock } from '../flock-membership';
import type { Job } from '../job';
import { forEachInChunks } from '../job-iteration';
import type { Bird } from '../schemas/bird';
import {
  createFlockResolver,
  listNewFlocks,
  type FlockChoices,
  type FlockTarget,
} from './flock-targets';
import type { ImportContext, ImportPlan } from './import-plan';
import { createBirdFinder, createImportedBird } from './imported-birds';
import type { ImportedBird } from './imported-records';

export interface PlannedBirdImport {
  plan: ImportPlan;
  flockTargets: readonly FlockTarget[];
  /** The birds that the keeper already has. They stay unchanged. */
  matchedNames: readonly string[];
  overLimitNames: readonly string[];
}

export async function planBirdImport(
  importedBirds: readonly ImportedBird[],
  flockChoices: FlockChoices | undefined,
  context: ImportContext,
  job: Job,
): Promise<PlannedBirdImport> {
  const flockResolver = createFlockResolver(importedBirds, flockChoices, context);
  const findBirds = createBirdFinder(context.birds);
  // A stored bird matches one line only, because two birds can share a name.
  const matchedBirds = new Set<Bird>();
  const newBirds: Bird[] = [];
  const overLimitNames: string[] = [];
  let remainingCapacity = getRemainingBirdCapacity(context.birds, context.isPremium);

  await forEachInChunks(importedBirds, job, (importedBird) => {
    const { name, flockName, status } = importedBird;
    const flockId = flockResolver.getFlockId(flockName);
    const isFlockStated = flockName !== '' || flockChoices?.has(flockName);
    const storedBird = findBirds(name).find(
      (bird) => !matchedBirds.has(bird) && (!isFlockStated || wasEverInFlock(bird, flockId)),
    );
    if (storedBird) {
      matchedBirds.add(storedBird);
    } else if (isInCare(status) && remainingCapacity === 0) {
      overLimitNames.push(name);
    } else {
      if (isInCare(status)) remainingCapacity -= 1;
      newBirds.push(createImportedBird({ ...importedBird, flockId }, context));
    }
  });

  const flockTargets = flockResolver.listTargets();
  const usedFlockIds = new Set(newBirds.map((bird) => bird.flockId));
  const newFlocks = listNewFlocks(flockTargets).filter((flock) => usedFlockIds.has(flock.id));
  return {
    plan: { newFlocks, newBirds, birdChanges: [], dayChanges: [] },
    flockTargets,
    matchedNames: [...matchedBirds].map((bird) => bird.name),
    overLimitNames,
  };
}
