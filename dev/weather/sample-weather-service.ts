import type { WeatherService } from '@/services/weather';
// TODO: implement.
export const sampleWeatherService: WeatherService = {};
