import { getTimes } from 'suncalc';

import type { LocalDate } from './dates';

const MILLISECONDS_PER_HOUR = 3_600_000;
const DEGREES_LONGITUDE_PER_HOUR = 15;

/** Returns the hours from sunrise to sunset: 0 during polar night and 24 during polar day. */
export function getDaylightHours(date: LocalDate, lat: number, lon: number): number {
  const utcHourOfNoon = 12 - lon / DEGREES_LONGITUDE_PER_HOUR;
  const noon = new Date(Date.parse(date) + utcHourOfNoon * MILLISECONDS_PER_HOUR);
  const { sunrise, sunset, solarNoon, alwaysDown } = getTimes(noon, lat, lon);
  if (alwaysDown) return 0;

  // A null `event` means that the sun stays above the horizon for that half of the day.
  function getHoursFromNoon(event: Date | null): number {
    return event ? Math.abs(event.getTime() - solarNoon.getTime()) / MILLISECONDS_PER_HOUR : 12;
  }
  return getHoursFromNoon(sunrise) + getHoursFromNoon(sunset);
}
