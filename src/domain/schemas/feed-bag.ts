import { object, type InferType } from 'yup';

import {
  amountMinorSchema,
  createNotBeforeTest,
  currencySchema,
  idSchema,
  labelSchema,
  pastDateSchema,
  weightKgSchema,
} from './fields';

export const feedBagSchema = object({
  id: idSchema,
  flockId: idSchema,
  brand: labelSchema,
  type: labelSchema,
  weightKg: weightKgSchema,
  priceMinor: amountMinorSchema,
  currency: currencySchema,
  openedOn: pastDateSchema,
  finishedOn: pastDateSchema
    .nullable()
    .default(null)
    .test(createNotBeforeTest('openedOn', 'A bag can’t be finished before it was opened.')),
});
export type FeedBag = InferType<typeof feedBagSchema>;

export function getBagLabel({ brand, type }: FeedBag): string {
  return [brand, type].filter(Boolean).join(' ') || 'Feed';
}
