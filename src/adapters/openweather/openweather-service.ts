import { WeatherError, type WeatherService } from '@/services/weather';

import { findLocations } from './geocoding';
import { fetchOneCall3Days } from './one-call-3';
import { fetchOneCall4Days } from './one-call-4';
import { createJsonRequester, type ApiAccess } from './request-json';

const DAY_FETCHERS = { '3.0': fetchOneCall3Days, '4.0': fetchOneCall4Days };

interface OpenWeatherOptions extends ApiAccess {
  /** The One Call version that `apiKey` is subscribed to. The other version responds with 401. */
  apiVersion: keyof typeof DAY_FETCHERS;
  /** The default country of a postcode. */
  regionCode: string | null;
}

export function createOpenWeatherService(options: OpenWeatherOptions): WeatherService {
  return {
    attribution: {
      label: 'Weather data provided by OpenWeather',
      url: 'https://openweathermap.org/',
    },

    findLocations: (query, signal) =>
      findLocations(createJsonRequester(options, signal), query, options.regionCode),

    async fetchDays(coordinates, dates, signal) {
      const requestJson = createJsonRequester(options, signal);
      const days = await DAY_FETCHERS[options.apiVersion](requestJson, coordinates, dates);
      const requestedDays = days.filter((day) => dates.includes(day.date));
      if (requestedDays.length === 0) throw new WeatherError('invalidResponse');
      return requestedDays;
    },
  };
}
