import { getCalendars } from 'expo-localization';

import { FORMAT_LOCALE } from './format';

let timeFormatter: Intl.DateTimeFormat | undefined;

function createTimeFormatter(): Intl.DateTimeFormat {
  const { uses24hourClock } = getCalendars()[0];
  const preferredHourCycle = uses24hourClock ? 'h23' : 'h12';
  return new Intl.DateTimeFormat(FORMAT_LOCALE, {
    hour: 'numeric',
    minute: '2-digit',
    // A browser may report no preference, and the region's convention then applies.
    hourCycle: uses24hourClock === null ? undefined : preferredHourCycle,
    timeZone: 'UTC',
  });
}

/** Formats `time` (`HH:mm`) for the device's 12-hour or 24-hour clock. */
export function formatTime(time: string): string {
  timeFormatter ??= createTimeFormatter();
  return timeFormatter.format(Date.parse(`1970-01-01T${time}:00Z`));
}
