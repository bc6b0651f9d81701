import { getCalendars } from 'expo-localization';

/** Returns the region's first day of the week, with 0 for Sunday. */
export function getFirstWeekday(): number {
  // expo-localization numbers the days from 1 for Sunday.
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}
