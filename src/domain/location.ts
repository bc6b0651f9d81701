import { Refusal } from './refusal';
import type { Settings } from './schemas/settings';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface NamedLocation extends Coordinates {
  name: string;
}

/** Both numbers need decimals, so that neither "52,06" nor the postcode "114 55" matches. */
const COORDINATE_PAIR = /^\(?(-?\d+[.,]\d+)°?\s*([NS])?[,;\s]+(-?\d+[.,]\d+)°?\s*([EW])?\)?$/;

export function getCoordinates({ lat, lon }: Pick<Settings, 'lat' | 'lon'>): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Rounds to two decimals, about 1 km, which keeps an exact address out of requests and backups. */
function parseDegrees(text: string, isSouthOrWest: boolean): number {
  const degrees = Number(Number(text.replace(',', '.')).toFixed(2));
  return isSouthOrWest ? -Math.abs(degrees) : degrees;
}

/**
 * Parses a pair as map apps copy it: "52.06, -2.72" or "52,06° N, 2,72° W".
 * Returns null for any other text. Throws a `Refusal` for a pair that is out of range.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATE_PAIR.exec(text.trim().toUpperCase().replaceAll('−', '-'));
  if (!match) return null;
  const [, latText = '', latHemisphere, lonText = '', lonHemisphere] = match;
  const lat = parseDegrees(latText, latHemisphere === 'S');
  const lon = parseDegrees(lonText, lonHemisphere === 'W');
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new Refusal(
      'invalidInput',
      'Put the latitude first (-90 to 90), then the longitude (-180 to 180).',
    );
  }
  return { lat, lon };
}
