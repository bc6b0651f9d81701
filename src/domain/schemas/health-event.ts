import { boolean, object, type InferType } from 'yup';

import {
  createCountSchema,
  createEnumSchema,
  createNotBeforeTest,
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

const CONDITIONS = [
  'mites',
  'lice',
  'respiratory',
  'sourCrop',
  'bumblefoot',
  'eggBinding',
  'injury',
  'worming',
  'other',
] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CONDITION_LABELS: Record<Condition, string> = {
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

export const healthEventSchema = object({
  id: idSchema,
  date: pastDateSchema,
  condition: createEnumSchema(CONDITIONS),
  /** The keeper's name for the condition `other`. */
  conditionName: optionalLabelSchema.when('condition', {
    is: 'other',
    then: (schema) => schema.required('Name the condition.'),
    otherwise: (schema) => schema.transform(() => null),
  }),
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
