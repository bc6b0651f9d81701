import { array, number, object } from 'yup';

import type { LocalDate } from '@/domain/dates';
import type { Coordinates } from '@/domain/location';
import type { DailyWeather } from '@/domain/schemas/weather-day';

import { convertDailyEntry, dailyEntrySchema, SECONDS_PER_DAY } from './daily-entry';
import type { RequestJson } from './request-json';

const MAX_PAGE_SIZE = 10;

const timelineSchema = object({
  timezone_offset: number().required(),
  data: array(dailyEntrySchema).required(),
});

/** Fetches one page of the daily timeline, which also contains days outside `dates`. */
export async function fetchOneCall4Days(
  requestJson: RequestJson,
  { lat, lon }: Coordinates,
  dates: readonly LocalDate[],
): Promise<DailyWeather[]> {
  // Starting one day early includes the first date in every time zone.
  const start = Math.min(...dates.map(Date.parse)) / 1000 - SECONDS_PER_DAY;
  const timeline = await requestJson(
    '/data/4.0/onecall/timeline/1day',
    { lat, lon, start, cnt: MAX_PAGE_SIZE, units: 'metric' },
    timelineSchema,
  );
  return timeline.data.map((entry) => {
    // `dt` is documented as local noon, but published responses give the local date at 00:00 UTC.
    const isUtcMidnight = entry.dt % SECONDS_PER_DAY === 0;
    return convertDailyEntry(entry, isUtcMidnight ? 0 : timeline.timezone_offset);
  });
}
