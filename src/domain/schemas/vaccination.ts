import { object, type InferType } from 'yup';

import { listKeys } from '../collections';
import {
  createEnumSchema,
  createNotBeforeTest,
  createOtherNameSchema,
  dateSchema,
  idListSchema,
  idSchema,
  labelSchema,
  optionalLabelSchema,
  pastDateSchema,
} from './fields';

export const VACCINE_LABELS = {
  mareks: 'Marek’s',
  newcastle: 'Newcastle',
  infectiousBronchitis: 'Infectious bronchitis',
  coccidiosis: 'Coccidiosis',
  other: 'Other',
};

export const vaccinationSchema = object({
  id: idSchema,
  date: pastDateSchema,
  vaccine: createEnumSchema(listKeys(VACCINE_LABELS)),
  /** The keeper's name for the vaccine `other`. */
  vaccineName: createOtherNameSchema('vaccine', 'Name the vaccine.'),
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
