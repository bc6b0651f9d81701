import type { WeatherService } from '@/services/weather';
// TODO: implement.
export function createConfiguredWeatherService(): WeatherService | undefined {
  return undefined;
}
