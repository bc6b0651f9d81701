import { object, type InferType } from 'yup';

import { listKeys } from '../collections';
import { MAX_EGGS_PER_DAY } from '../limits';
import {
  amountMinorSchema,
  createCountSchema,
  createEnumSchema,
  currencySchema,
  idSchema,
  optionalLabelSchema,
  pastDateSchema,
} from './fields';

export const EXPENSE_CATEGORY_LABELS = {
  bedding: 'Bedding',
  supplements: 'Grit and treats',
  health: 'Vet and medicine',
  housing: 'Coop and run',
  equipment: 'Equipment',
  birds: 'Birds',
  other: 'Other',
};
export type ExpenseCategory = keyof typeof EXPENSE_CATEGORY_LABELS;

export const expenseSchema = object({
  id: idSchema,
  flockId: idSchema,
  date: pastDateSchema,
  category: createEnumSchema(listKeys(EXPENSE_CATEGORY_LABELS)),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  description: optionalLabelSchema,
});
export type Expense = InferType<typeof expenseSchema>;

/** Eggs sold or given away. A gift has an `amountMinor` of 0. */
export const eggTransferSchema = object({
  id: idSchema,
  flockId: idSchema,
  date: pastDateSchema,
  kind: createEnumSchema(['sale', 'gift'] as const),
  eggCount: createCountSchema(1, MAX_EGGS_PER_DAY),
  amountMinor: amountMinorSchema.when('kind', {
    is: 'gift',
    then: (schema) => schema.transform(() => 0).default(0),
  }),
  currency: currencySchema,
  recipient: optionalLabelSchema,
});
export type EggTransfer = InferType<typeof eggTransferSchema>;

export const TRANSFER_KIND_LABELS: Record<EggTransfer['kind'], string> = {
  sale: 'Sold',
  gift: 'Given away',
};
