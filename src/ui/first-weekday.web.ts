import { FORMAT_LOCALE } from './format';

const MONDAY = 1;

/** Returns the region's first day of the week, with 0 for Sunday. expo-localization omits it on the web. */
export function getFirstWeekday(): number {
  // Intl numbers the days from 1 for Monday to 7 for Sunday. Firefox has no `getWeekInfo`.
  return (new Intl.Locale(FORMAT_LOCALE).getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
