import { getTrailingRange, listDates, type LocalDate } from './dates';
import { getCoordinates, type Coordinates } from './location';
import type { Settings } from './schemas/settings';

const AUTOMATIC_DAY_COUNT = 5;

/** Identifies the one fetch that a location gets on `date`. */
export interface WeatherRequest extends Coordinates {
  date: LocalDate;
}

/** Returns null if weather is disabled or no location is set. */
export function getWeatherRequest(settings: Settings, today: LocalDate): WeatherRequest | null {
  const coordinates = getCoordinates(settings);
  return settings.isWeatherEnabled && coordinates ? { ...coordinates, date: today } : null;
}

export function isSameRequest(request: WeatherRequest, other: WeatherRequest | null): boolean {
  return request.date === other?.date && request.lat === other.lat && request.lon === other.lon;
}

/** Lists `request.date` and the four days before it, in ascending order. */
export function listRequestDates(request: WeatherRequest): LocalDate[] {
  return listDates(getTrailingRange(request.date, AUTOMATIC_DAY_COUNT));
}
