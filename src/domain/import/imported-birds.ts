import { groupBy } from '../collections';
import { birdSchema, type Bird } from '../schemas/bird';
import { normalizeName } from '../text';
import { getUniqueNames } from '../unique-names';
import { validateInput } from '../validation';
import type { ImportContext } from './import-plan';
import type { ImportedBird } from './imported-records';

type BirdFields = Pick<Bird, 'name' | 'flockId' | 'status'> & Partial<ImportedBird>;

/** Creates a bird that is "already here": present since hatching, or always. */
export function createImportedBird(fields: BirdFields, context: ImportContext): Bird {
  const history = [{ date: null, status: fields.status, flockId: fields.flockId }];
  const bird = { ...fields, id: context.createId(), createdAt: context.createdAt, history };
  return validateInput(birdSchema, bird, null);
}

/** Returns a function that lists the birds with a name, also in its exported form, "Hazel (2)". */
export function createBirdFinder(birds: readonly Bird[]): (name: string) => Bird[] {
  const uniqueNames = getUniqueNames(birds);
  const birdsByName = groupBy(birds, (bird) => normalizeName(bird.name));
  const birdsByUniqueName = groupBy(birds, (bird) => normalizeName(uniqueNames.get(bird.id) ?? ''));
  return (name) =>
    birdsByName.get(normalizeName(name)) ?? birdsByUniqueName.get(normalizeName(name)) ?? [];
}
