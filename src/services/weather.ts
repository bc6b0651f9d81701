import type { LocalDate } from '@/domain/dates';
import type { Coordinates, NamedLocation } from '@/domain/location';
import type { DailyWeather } from '@/domain/schemas/weather-day';

export type WeatherErrorReason =
  'offline' | 'timeout' | 'unauthorized' | 'rateLimited' | 'serverError' | 'invalidResponse';

/** Carries only `reason`, because a URL, a response body or a cause can contain the API key. */
export class WeatherError extends Error {
  readonly reason: WeatherErrorReason;

  constructor(reason: WeatherErrorReason) {
    super(`Weather request failed with reason "${reason}".`);
    this.name = 'WeatherError';
    this.reason = reason;
  }
}

export function getWeatherErrorReason(error: unknown): WeatherErrorReason {
  return error instanceof WeatherError ? error.reason : 'invalidResponse';
}

/** Each method rejects with a `WeatherError`, and sends no request after `signal` aborts. */
export interface WeatherService {
  /** Names the source beside the data that it provides. */
  attribution: { label: string; url?: string };
  /** Geocodes a town or postcode. Resolves with an empty list if nothing matches. */
  findLocations(query: string, signal: AbortSignal): Promise<NamedLocation[]>;
  /** `dates` is ascending, not empty, and within the last five days. Dates without data are omitted. */
  fetchDays(
    coordinates: Coordinates,
    dates: readonly LocalDate[],
    signal: AbortSignal,
  ): Promise<DailyWeather[]>;
}
