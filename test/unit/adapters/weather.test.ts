import Constants from 'expo-constants';

import { createOpenWeatherService } from '@/adapters/openweather/openweather-service';
import { createConfiguredWeatherService } from '@/adapters/weather';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'AU' }] }));
jest.mock('@/adapters/openweather/openweather-service');

afterEach(() => jest.clearAllMocks());

test.each([undefined, ''])('an API key of %p gives no weather service', (openWeatherApiKey) => {
  Constants.expoConfig.extra = { openWeatherApiKey };
  createConfiguredWeatherService();
  expect(createOpenWeatherService).not.toHaveBeenCalled();
});

test.each([
  [undefined, '4.0'],
  ['3.0', '3.0'],
])('a configured version of %p selects One Call %s', (openWeatherApiVersion, expectedVersion) => {
  Constants.expoConfig.extra = { openWeatherApiKey: 'key', openWeatherApiVersion };
  createConfiguredWeatherService();
  expect(createOpenWeatherService).toHaveBeenCalledWith(
    expect.objectContaining({ apiKey: 'key', apiVersion: expectedVersion, regionCode: 'AU' }),
  );
});
