import { boolean, number, object, string, type InferType } from 'yup';

import {
  amountMinorSchema,
  createEnumSchema,
  currencySchema,
  idSchema,
  optionalLabelSchema,
} from './fields';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** The keeper's preferences. A backup contains all of them. */
export const settingsSchema = object({
  activeFlockId: idSchema.nullable().default(null),
  currency: currencySchema.default('USD'),
  tempUnit: createEnumSchema(TEMPERATURE_UNITS).default('C'),
  weightUnit: createEnumSchema(WEIGHT_UNITS).default('kg'),
  isWeatherEnabled: boolean().default(true),
  locationQuery: optionalLabelSchema,
  /** The geocoder's name for `locationQuery`. */
  locationName: optionalLabelSchema,
  lat: number().min(-90).max(90).nullable().default(null),
  lon: number().min(-180).max(180).nullable().default(null),
  shopDozenPriceMinor: amountMinorSchema.nullable().default(null),
  shopDozenCurrency: currencySchema.nullable().default(null),
  /** `HH:mm` in device time, or null when the reminder is off. */
  eveningReminderTime: string()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.')
    .nullable()
    .default(null),
});
export type Settings = InferType<typeof settingsSchema>;
