import type { AnyObjectSchema } from 'yup';

import { getDefaultBirdName, getMaxGraduateCount } from '@/domain/chicks';
import type { LocalDate } from '@/domain/dates';
import {
  chickBatchSchema,
  graduatedBirdsSchema,
  type ChickBatch,
  type GraduatedBirds,
} from '@/domain/schemas/chicks';
import { createCountSchema } from '@/domain/schemas/fields';

export interface GraduationValues extends GraduatedBirds {
  /** Not editable. The schema compares `graduatedAt` with it. */
  hatchDate: LocalDate;
  graduatedAt: LocalDate;
  /** Only the first `birdCount` items of `birdNames` are shown and saved. */
  birdCount: number;
}

export function createGraduationSchema(maxBirdCount: number): AnyObjectSchema {
  return chickBatchSchema
    .pick(['hatchDate', 'graduatedAt'])
    .concat(graduatedBirdsSchema)
    .shape({ birdCount: createCountSchema(0, maxBirdCount) })
    .transform((values: GraduationValues) => ({
      ...values,
      birdNames: values.birdNames.slice(0, values.birdCount),
    }));
}

/** Lists a name for every chick, because an upgrade can raise the capacity while the form is open. */
export function listDefaultBirdNames(batch: ChickBatch): string[] {
  return Array.from({ length: getMaxGraduateCount(batch, Infinity) }, (_, index) =>
    getDefaultBirdName(batch.species, index),
  );
}
