import { object, type InferType } from 'yup';

import { MAX_EGGS_PER_DAY } from '../limits';
import {
  createCountSchema,
  createNotBeforeTest,
  dateSchema,
  idSchema,
  pastDateSchema,
} from './fields';

export const eggTotalSchema = createCountSchema(0, MAX_EGGS_PER_DAY).max(
  MAX_EGGS_PER_DAY,
  'A day can hold at most 9,999 eggs.',
);

export const eggDaySchema = object({
  flockId: idSchema,
  date: pastDateSchema,
  total: eggTotalSchema,
  /** The collection date, on every day that shares one collection's eggs, that date included. */
  spreadFrom: dateSchema.nullable().default(null),
});

export interface EggDay extends InferType<typeof eggDaySchema> {
  /** Egg count by bird id. Each count is at least 1, and their sum is at most `total`. */
  credits: Readonly<Record<string, number>>;
}

export const dayRangeSchema = object({
  start: pastDateSchema,
  end: pastDateSchema.test(createNotBeforeTest('start', 'The last day is before the first.')),
});

export const awayPeriodSchema = dayRangeSchema.shape({ id: idSchema, flockId: idSchema });
export type AwayPeriod = InferType<typeof awayPeriodSchema>;
