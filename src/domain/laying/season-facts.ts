import type { DateRange, LocalDate } from '../dates';
import { getDaylightHours } from '../daylight';
import type { Coordinates } from '../location';
import type { WeatherDay } from '../schemas/weather-day';

const SHORT_DAY_HOURS = 14;
const MIN_DAYLIGHT_LOSS_HOURS = 0.5;

export const HEAT_THRESHOLD_C = 30;
export const COLD_THRESHOLD_C = 0;

/** A condition that coincides with a drop in laying. It does not imply a cause. */
export type SeasonFact =
  | { type: 'shorteningDays'; range: DateRange; startHours: number; endHours: number }
  | { type: 'shortDays'; date: LocalDate; hours: number }
  | { type: 'heat' | 'cold'; range: DateRange; dayCount: number; extremeC: number };

function findDaylightFact({ lat, lon }: Coordinates, range: DateRange): SeasonFact | null {
  const startHours = getDaylightHours(range.start, lat, lon);
  const endHours = getDaylightHours(range.end, lat, lon);
  if (startHours - endHours >= MIN_DAYLIGHT_LOSS_HOURS) {
    return { type: 'shorteningDays', range, startHours, endHours };
  }
  return endHours < SHORT_DAY_HOURS
    ? { type: 'shortDays', date: range.end, hours: endHours }
    : null;
}

function createTemperatureFact(
  type: 'heat' | 'cold',
  days: readonly WeatherDay[],
): SeasonFact | null {
  const start = days[0]?.date;
  const end = days.at(-1)?.date;
  if (!start || !end) return null;
  const extremeC =
    type === 'heat'
      ? Math.max(...days.map((day) => day.highC))
      : Math.min(...days.map((day) => day.lowC));
  return { type, range: { start, end }, dayCount: days.length, extremeC };
}

/** `weatherDays` are the flock's days within `range`, in ascending date order. */
export function listSeasonFacts(
  weatherDays: readonly WeatherDay[],
  coordinates: Coordinates | null,
  range: DateRange,
): SeasonFact[] {
  const hotDays = weatherDays.filter((day) => day.highC >= HEAT_THRESHOLD_C);
  const coldDays = weatherDays.filter((day) => day.lowC <= COLD_THRESHOLD_C);
  return [
    coordinates && findDaylightFact(coordinates, range),
    createTemperatureFact('heat', hotDays),
    createTemperatureFact('cold', coldDays),
  ].filter((fact) => fact !== null);
}
