import { array, mixed, number, object, string, type InferType } from 'yup';

import { addDays } from '@/domain/dates';
import type { DailyWeather } from '@/domain/schemas/weather-day';

export const SECONDS_PER_DAY = 86_400;
const UNIX_EPOCH_DATE = '1970-01-01';

/** OpenWeather reports "Clouds" from 11% cover. */
const MAX_CLEAR_CLOUD_PERCENT = 10;

export const temperatureRangeSchema = object({
  min: number().required(),
  max: number().required(),
}).required();

/** An item of `daily` in One Call 3.0, or of `data` in One Call 4.0. */
export const dailyEntrySchema = object({
  dt: number().required(),
  temp: temperatureRangeSchema,
  weather: array(object({ main: string().nullable() })).nullable(),
  clouds: number().nullable(),
  rain: mixed().nullable(),
  snow: mixed().nullable(),
});

interface Measurements {
  hasSnow: boolean;
  hasRain: boolean;
  cloudPercent: number | null | undefined;
}

/** Names the conditions of a day that has no `weather` field. Returns "" if nothing is known. */
export function deriveConditions({ hasSnow, hasRain, cloudPercent }: Measurements): string {
  if (hasSnow) return 'Snow';
  if (hasRain) return 'Rain';
  if (typeof cloudPercent !== 'number') return '';
  return cloudPercent > MAX_CLEAR_CLOUD_PERCENT ? 'Clouds' : 'Clear';
}

/** The result's date is the UTC date of `dt + offsetSeconds`. */
export function convertDailyEntry(
  { dt, temp, weather, clouds, rain, snow }: InferType<typeof dailyEntrySchema>,
  offsetSeconds: number,
): DailyWeather {
  return {
    date: addDays(UNIX_EPOCH_DATE, Math.floor((dt + offsetSeconds) / SECONDS_PER_DAY)),
    highC: temp.max,
    lowC: temp.min,
    conditions:
      weather?.[0]?.main ??
      deriveConditions({ hasSnow: Boolean(snow), hasRain: Boolean(rain), cloudPercent: clouds }),
  };
}
