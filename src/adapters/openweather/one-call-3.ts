import { array, number, object, string } from 'yup';

import type { LocalDate } from '@/domain/dates';
import type { Coordinates } from '@/domain/location';
import type { DailyWeather } from '@/domain/schemas/weather-day';

import {
  convertDailyEntry,
  dailyEntrySchema,
  deriveConditions,
  temperatureRangeSchema,
} from './daily-entry';
import type { RequestJson } from './request-json';

const MIN_WET_DAY_PRECIPITATION_MM = 1;

const forecastSchema = object({
  timezone_offset: number().required(),
  daily: array(dailyEntrySchema).required(),
});

const daySummarySchema = object({
  date: string().required(),
  temperature: temperatureRangeSchema,
  precipitation: object({ total: number().nullable() }).nullable().optional(),
  cloud_cover: object({ afternoon: number().nullable() }).nullable().optional(),
});

async function fetchDaySummary(
  requestJson: RequestJson,
  { lat, lon }: Coordinates,
  date: LocalDate,
): Promise<DailyWeather> {
  const summary = await requestJson(
    '/data/3.0/onecall/day_summary',
    { lat, lon, date, units: 'metric' },
    daySummarySchema,
  );
  const { max: highC, min: lowC } = summary.temperature;
  const isWetDay = (summary.precipitation?.total ?? 0) >= MIN_WET_DAY_PRECIPITATION_MM;
  const conditions = deriveConditions({
    hasSnow: isWetDay && highC <= 0,
    hasRain: isWetDay,
    cloudPercent: summary.cloud_cover?.afternoon,
  });
  return { date: summary.date, highC, lowC, conditions };
}

/** Fetches the forecast, which starts today, then a summary of each of `dates` that it lacks. */
export async function fetchOneCall3Days(
  requestJson: RequestJson,
  { lat, lon }: Coordinates,
  dates: readonly LocalDate[],
): Promise<DailyWeather[]> {
  const forecast = await requestJson(
    '/data/3.0/onecall',
    { lat, lon, exclude: 'current,minutely,hourly,alerts', units: 'metric' },
    forecastSchema,
  );
  const forecastDays = forecast.daily.map((entry) =>
    convertDailyEntry(entry, forecast.timezone_offset),
  );
  const pastDays = await Promise.all(
    dates
      .filter((date) => !forecastDays.some((day) => day.date === date))
      .map((date) => fetchDaySummary(requestJson, { lat, lon }, date)),
  );
  return [...pastDays, ...forecastDays];
}
