import { BEFORE_HATCH_MESSAGE } from '@/domain/bird-history';
import type { LocalDate } from '@/domain/dates';
import { birdSchema, type Bird } from '@/domain/schemas/bird';
import { createNotBeforeTest, pastDateSchema } from '@/domain/schemas/fields';

export interface BirdFormValues extends Omit<Bird, 'id' | 'createdAt' | 'history' | 'weights'> {
  /** Applies to a new bird. Null means "already here". */
  arrivalDate: LocalDate | null;
  /** Applies to an existing bird: the date of its change of `status` or `flockId`. */
  date: LocalDate;
}

export const birdFormSchema = birdSchema.omit(['id', 'createdAt', 'history', 'weights']).shape({
  arrivalDate: pastDateSchema
    .nullable()
    .test(createNotBeforeTest('hatchDate', BEFORE_HATCH_MESSAGE)),
  date: pastDateSchema,
});

/** Returns the form's values for `bird`. Its omitted fields take the defaults of a new bird. */
export function createBirdFormValues(
  bird: Partial<Bird> & Pick<Bird, 'flockId'>,
  today: LocalDate,
): BirdFormValues {
  return {
    name: bird.name ?? '',
    breed: bird.breed ?? null,
    hatchDate: bird.hatchDate ?? null,
    status: bird.status ?? 'laying',
    flockId: bird.flockId,
    photoUri: bird.photoUri ?? null,
    species: bird.species ?? 'chicken',
    eggColour: bird.eggColour ?? null,
    notes: bird.notes ?? null,
    arrivalDate: null,
    date: today,
  };
}
