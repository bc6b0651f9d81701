import { object, type InferType } from 'yup';

import {
  createEnumSchema,
  createNotBeforeTest,
  dateSchema,
  idListSchema,
  idSchema,
  labelSchema,
  optionalLabelSchema,
  pastDateSchema,
} from './fields';

const VACCINES = ['mareks', 'newcastle', 'infectiousBronchitis', 'coccidiosis', 'other'] as const;
export type Vaccine = (typeof VACCINES)[number];

export const VACCINE_LABELS: Record<Vaccine, string> = {
  mareks: 'Marek’s',
  newcastle: 'Newcastle',
  infectiousBronchitis: 'Infectious bronchitis',
  coccidiosis: 'Coccidiosis',
  other: 'Other',
};

export const vaccinationSchema = object({
  id: idSchema,
  date: pastDateSchema,
  vaccine: createEnumSchema(VACCINES),
  /** The keeper's name for the vaccine `other`. */
  vaccineName: optionalLabelSchema.when('vaccine', {
    is: 'other',
    then: (schema) => schema.required('Name the vaccine.'),
    otherwise: (schema) => schema.transform(() => null),
  }),
  batchNumber: labelSchema,
  vet: optionalLabelSchema,
  birdIds: idListSchema,
  chickBatchIds: idListSchema,
  nextDoseDate: dateSchema
    .nullable()
    .default(null)
    .test(createNotBeforeTest('date', 'The next dose is before this one.')),
  /** The earlier vaccination whose next dose this record is. */
  previousDoseId: idSchema.nullable().default(null),
});
export type Vaccination = InferType<typeof vaccinationSchema>;

export function getVaccineLabel({ vaccine, vaccineName }: Vaccination): string {
  return vaccine === 'other' && vaccineName ? vaccineName : VACCINE_LABELS[vaccine];
}
