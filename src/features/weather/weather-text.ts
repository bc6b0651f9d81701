import { getCoordinates, type Coordinates } from '@/domain/location';
import type { Settings } from '@/domain/schemas/settings';
import type { WeatherErrorReason } from '@/services/weather';
import { localizeDecimalSeparator } from '@/ui/format';

export const WEATHER_ERROR_MESSAGES: Record<WeatherErrorReason, string> = {
  offline: 'There was no connection.',
  timeout: 'The weather service took too long to answer.',
  unauthorized: 'The weather service didn’t accept this app’s key.',
  rateLimited: 'The weather service has had too many requests for now.',
  serverError: 'The weather service had a problem.',
  invalidResponse: 'The weather service’s answer couldn’t be read.',
};

function formatAngle(degrees: number): string {
  return `${localizeDecimalSeparator(Math.abs(degrees).toFixed(2))}°`;
}

/** Formats "52.06° N, 2.72° W". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatAngle(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatAngle(lon)} ${lon < 0 ? 'W' : 'E'}`;
}

/** Returns the location's name, its coordinates if it has no name, or null if none is set. */
export function describeLocation(settings: Settings): string | null {
  const coordinates = getCoordinates(settings);
  return coordinates && (settings.locationName ?? formatCoordinates(coordinates));
}
