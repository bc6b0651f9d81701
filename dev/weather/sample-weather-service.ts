import type { NamedLocation } from '@/domain/location';
import type { DailyWeather } from '@/domain/schemas/weather-day';
import { normalizeName } from '@/domain/text';
import { WeatherError, type WeatherService } from '@/services/weather';

import { getDevFlag, isBrowserOffline } from '../panel/dev-flags';
import sampleWeather from './sample-weather.json';

/** Generated values, keyed by `MM-DD` so that they cover any year. */
const WEATHER_BY_DATE: Record<string, Omit<DailyWeather, 'date'>> = sampleWeather;

const DEFAULT_COORDINATES = { lat: 52.06, lon: -2.72 };

const MATCHES_BY_QUERY = new Map<string, NamedLocation[]>([
  ['hereford', [{ name: 'Hereford, England, GB', ...DEFAULT_COORDINATES }]],
  [
    'perth',
    [
      { name: 'Perth, Western Australia, AU', lat: -31.96, lon: 115.86 },
      { name: 'Perth, Scotland, GB', lat: 56.4, lon: -3.43 },
      { name: 'Perth, Ontario, CA', lat: 44.9, lon: -76.25 },
    ],
  ],
  ['nowhere', []],
]);

function requireConnection(): void {
  if (getDevFlag('isWeatherOffline') || isBrowserOffline()) throw new WeatherError('offline');
}

export const sampleWeatherService: WeatherService = {
  attribution: { label: 'Sample weather, not real data' },

  async findLocations(query) {
    requireConnection();
    const defaultMatch = { name: `${query.trim()} (sample)`, ...DEFAULT_COORDINATES };
    return MATCHES_BY_QUERY.get(normalizeName(query)) ?? [defaultMatch];
  },

  async fetchDays(_coordinates, dates) {
    requireConnection();
    return dates.flatMap((date) => {
      const weather = WEATHER_BY_DATE[date.slice('YYYY-'.length)];
      return weather ? [{ date, ...weather }] : [];
    });
  },
};
