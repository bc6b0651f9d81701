import { boolean, object, type InferType } from 'yup';

import { listKeys } from '../collections';
import {
  createCountSchema,
  createEnumSchema,
  createNotBeforeTest,
  createOtherNameSchema,
  dateSchema,
  idListSchema,
  idSchema,
  noteSchema,
  optionalLabelSchema,
  optionalNoteSchema,
  pastDateSchema,
  photoUriSchema,
} from './fields';

const MAX_WITHDRAWAL_DAYS = 999;

export const CONDITION_LABELS = {
  mites: 'Mites',
  lice: 'Lice',
  respiratory: 'Respiratory trouble',
  sourCrop: 'Sour crop',
  bumblefoot: 'Bumblefoot',
  eggBinding: 'Egg binding',
  injury: 'Injury',
  worming: 'Worming',
  other: 'Other',
};
export type Condition = keyof typeof CONDITION_LABELS;

export const healthEventSchema = object({
  id: idSchema,
  date: pastDateSchema,
  condition: createEnumSchema(listKeys(CONDITION_LABELS)),
  /** The keeper's name for the condition `other`. */
  conditionName: createOtherNameSchema('condition', 'Name the condition.'),
  birdIds: idListSchema,
  treatment: noteSchema,
  notes: optionalNoteSchema,
  photoUri: photoUriSchema.nullable().default(null),
  product: optionalLabelSchema,
  /** Null means `date`. Always null while `isStillTreating` is true. */
  lastDoseDate: dateSchema
    .nullable()
    .default(null)
    .test(createNotBeforeTest('date', 'The last dose is before the first.'))
    .when('isStillTreating', { is: true, then: (schema) => schema.transform(() => null) }),
  isStillTreating: boolean().default(false),
  /** Null means that the treatment has no egg withdrawal. */
  withdrawalDays: createCountSchema(0, MAX_WITHDRAWAL_DAYS).nullable().default(null),
});
export type HealthEvent = InferType<typeof healthEventSchema>;

export function getConditionLabel({ condition, conditionName }: HealthEvent): string {
  return condition === 'other' && conditionName ? conditionName : CONDITION_LABELS[condition];
}
