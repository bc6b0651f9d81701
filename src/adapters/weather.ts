import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import type { WeatherService } from '@/services/weather';

import { createOpenWeatherService } from './openweather/openweather-service';

/** Returns the OpenWeather client, or none if the app config has no `extra.openWeatherApiKey`. */
export function createConfiguredWeatherService(): WeatherService | undefined {
  const { openWeatherApiKey, openWeatherApiVersion } = Constants.expoConfig?.extra ?? {};
  if (!openWeatherApiKey) return undefined;
  return createOpenWeatherService({
    baseUrl: 'https://api.openweathermap.org',
    apiKey: openWeatherApiKey,
    apiVersion: openWeatherApiVersion === '3.0' ? '3.0' : '4.0',
    regionCode: getLocales()[0].regionCode,
  });
}
