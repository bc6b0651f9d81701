import { array, object, ref, type InferType } from 'yup';

import {
  createCountSchema,
  createEnumSchema,
  createNotBeforeTest,
  idSchema,
  labelSchema,
  nameSchema,
  optionalLabelSchema,
  optionalNoteSchema,
  pastDateSchema,
  photoUriSchema,
  speciesSchema,
} from './fields';

const MAX_BATCH_SIZE = 9_999;
const MAX_INCUBATION_DAYS = 60;

/** The graduation form shows one name field for each new bird. */
export const MAX_GRADUATED_BIRDS = 100;

const parentBreedsSchema = array(labelSchema.required('Enter a breed.')).default([]);

export const currentCountSchema = createCountSchema(0, MAX_BATCH_SIZE).max(
  ref('startCount'),
  'There can’t be more chicks than hatched.',
);

export const chickBatchSchema = object({
  id: idSchema,
  flockId: idSchema,
  species: speciesSchema,
  hatchDate: pastDateSchema,
  startCount: createCountSchema(1, MAX_BATCH_SIZE),
  currentCount: currentCountSchema,
  parentBreeds: parentBreedsSchema,
  status: createEnumSchema(['brooding', 'graduated'] as const),
  graduatedAt: pastDateSchema
    .nullable()
    .default(null)
    .test(createNotBeforeTest('hatchDate', 'This is before the chicks hatched.')),
});
export type ChickBatch = InferType<typeof chickBatchSchema>;

/** The birds that a graduation adds to the flock. */
export const graduatedBirdsSchema = object({
  birdNames: array(nameSchema)
    .max(MAX_GRADUATED_BIRDS, `Add ${MAX_GRADUATED_BIRDS} birds or fewer.`)
    .default([]),
  breed: optionalLabelSchema,
});
export type GraduatedBirds = InferType<typeof graduatedBirdsSchema>;

export const chickPhotoSchema = object({
  id: idSchema,
  batchId: idSchema,
  takenOn: pastDateSchema,
  uri: photoUriSchema.required('Take or choose a photo.'),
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
    .default(null)
    .when('endedOn', { is: Boolean, then: (schema) => schema.required('Enter a number.') }),
  /** The chick batch that the hatch produced. */
  batchId: idSchema.nullable().default(null),
});
export type Incubation = InferType<typeof incubationSchema>;
