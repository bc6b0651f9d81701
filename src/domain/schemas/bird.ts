import { array, object, type InferType } from 'yup';

import { listKeys } from '../collections';
import {
  createEnumSchema,
  idSchema,
  nameSchema,
  optionalLabelSchema,
  optionalNoteSchema,
  pastDateSchema,
  photoUriSchema,
  speciesSchema,
  timestampSchema,
  weightKgSchema,
} from './fields';

const MAX_BIRD_WEIGHT_KG = 50;

export const BIRD_STATUS_LABELS = {
  laying: 'Laying',
  broody: 'Broody',
  moulting: 'Moulting',
  pointOfLay: 'Point of lay',
  rooster: 'Rooster',
  retired: 'Retired',
  missing: 'Missing',
  sold: 'Sold',
  deceased: 'Deceased',
};
export type BirdStatus = keyof typeof BIRD_STATUS_LABELS;

export const EGG_COLOUR_LABELS = {
  white: 'White',
  cream: 'Cream',
  brown: 'Brown',
  darkBrown: 'Dark brown',
  blue: 'Blue',
  green: 'Green',
  speckled: 'Speckled',
};
export type EggColour = keyof typeof EGG_COLOUR_LABELS;

/** A bird's status and flock from `date` until the next entry. */
export const birdHistoryEntrySchema = object({
  /** Null, on the first entry only, means present since hatching, or always if that is unknown. */
  date: pastDateSchema.nullable(),
  status: createEnumSchema(listKeys(BIRD_STATUS_LABELS)),
  /** Null when the flock has been deleted. */
  flockId: idSchema.nullable(),
});
export type BirdHistoryEntry = InferType<typeof birdHistoryEntrySchema>;

export const birdWeightSchema = object({
  date: pastDateSchema,
  weightKg: weightKgSchema.max(MAX_BIRD_WEIGHT_KG, 'That’s too heavy for a bird. Check the unit.'),
});
export type BirdWeight = InferType<typeof birdWeightSchema>;

function isChronological(history: readonly BirdHistoryEntry[]): boolean {
  return history.every((entry, index) => {
    if (index === 0) return true;
    return Boolean(entry?.date) && (entry.date ?? '') >= (history[index - 1]?.date ?? '');
  });
}

export const birdSchema = object({
  id: idSchema,
  flockId: idSchema,
  name: nameSchema,
  breed: optionalLabelSchema,
  hatchDate: pastDateSchema.nullable().default(null),
  photoUri: photoUriSchema.nullable().default(null),
  status: createEnumSchema(listKeys(BIRD_STATUS_LABELS)),
  createdAt: timestampSchema,
  species: speciesSchema,
  eggColour: createEnumSchema(listKeys(EGG_COLOUR_LABELS)).nullable().default(null),
  notes: optionalNoteSchema,
  /** Oldest first. */
  weights: array(birdWeightSchema).default([]),
  /** Oldest first. The first entry is the arrival; the last repeats `status` and `flockId`. */
  history: array(birdHistoryEntrySchema)
    .required()
    .test('chronological', 'The dates in this bird’s history are out of order.', isChronological)
    .test(
      'current',
      'This bird’s history doesn’t end with its status and flock.',
      (history, { parent }) => {
        const lastEntry = history.at(-1);
        return lastEntry?.status === parent.status && lastEntry?.flockId === parent.flockId;
      },
    ),
});
export type Bird = InferType<typeof birdSchema>;
