import { number, object, type InferType } from 'yup';

import { createEnumSchema, idSchema, labelSchema, pastDateSchema } from './fields';

const temperatureSchema = number()
  .typeError('Enter a temperature, such as 12 or -3.')
  .required('Enter a temperature.')
  .min(-90, 'This temperature is too low.')
  .max(60, 'This temperature is too high.');

export const weatherDaySchema = object({
  flockId: idSchema,
  date: pastDateSchema,
  highC: temperatureSchema,
  lowC: temperatureSchema.test(
    'notAboveHigh',
    'The low can’t be above the high.',
    (lowC, { parent }) => !Number.isFinite(parent.highC) || lowC <= parent.highC,
  ),
  conditions: labelSchema,
  source: createEnumSchema(['auto', 'manual'] as const),
});
export type WeatherDay = InferType<typeof weatherDaySchema>;

/** One day's weather, before it is assigned to a flock. */
export type DailyWeather = Omit<WeatherDay, 'flockId' | 'source'>;
