import { array, object, ref, type InferType } from 'yup';

import {
  createCountSchema,
  createEnumSchema,
  createNotBeforeTest,
  idSchema,
  labelSchema,
  optionalNoteSchema,
  pastDateSchema,
  photoUriSchema,
  speciesSchema,
} from './fields';

const MAX_BATCH_SIZE = 9_999;
const MAX_INCUBATION_DAYS = 60;

const parentBreedsSchema = array(labelSchema.required('Enter a breed.')).default([]);

export const chickBatchSchema = object({
  id: idSchema,
  flockId: idSchema,
  species: speciesSchema,
  hatchDate: pastDateSchema,
  startCount: createCountSchema(1, MAX_BATCH_SIZE),
  currentCount: createCountSchema(0, MAX_BATCH_SIZE).max(
    ref('startCount'),
    'There can’t be more chicks than hatched.',
  ),
  parentBreeds: parentBreedsSchema,
  status: createEnumSchema(['brooding', 'graduated'] as const),
  graduatedAt: pastDateSchema
    .nullable()
    .default(null)
    .test(createNotBeforeTest('hatchDate', 'This is before the chicks hatched.')),
});
export type ChickBatch = InferType<typeof chickBatchSchema>;

export const chickPhotoSchema = object({
  id: idSchema,
  batchId: idSchema,
  takenOn: pastDateSchema,
  uri: photoUriSchema,
});
export type ChickPhoto = InferType<typeof chickPhotoSchema>;

export const incubationSchema = object({
  id: idSchema,
  flockId: idSchema,
  species: speciesSchema,
  setOn: pastDateSchema,
  eggCount: createCountSchema(1, MAX_BATCH_SIZE),
  incubationDays: createCountSchema(1, MAX_INCUBATION_DAYS),
  parentBreeds: parentBreedsSchema,
  notes: optionalNoteSchema,
  /** Null while the eggs are incubating. */
  endedOn: pastDateSchema
    .nullable()
    .default(null)
    .test(createNotBeforeTest('setOn', 'This is before the eggs were set.')),
  hatchedCount: createCountSchema(0, MAX_BATCH_SIZE)
    .max(ref('eggCount'), 'More can’t hatch than were set.')
    .nullable()
    .default(null),
  /** The chick batch that the hatch produced. */
  batchId: idSchema.nullable().default(null),
});
export type Incubation = InferType<typeof incubationSchema>;
