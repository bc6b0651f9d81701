import { useMemo } from 'react';

import { addDays, countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';
import { getDaylightHours } from '@/domain/daylight';
import {
  getMeanTemperatures,
  groupIntoBuckets,
  type Bucket,
  type BucketSize,
  type Temperatures,
} from '@/domain/laying/buckets';
import { getCoordinates } from '@/domain/location';
import { useDays, useSettings } from '@/store/hooks';
import { getFirstWeekday } from '@/ui/first-weekday';

import type { ChartPeriod } from './chart-period';

export interface SeasonBucket extends Bucket {
  temperatures: Temperatures | null;
  /** The value for the bucket's middle day, or null if no location is set. */
  daylightHours: number | null;
}

function getMiddleDate({ start, end }: DateRange): LocalDate {
  return addDays(start, Math.floor(countDaysBetween(start, end) / 2));
}

export function useSeasonBuckets(
  { flockId, range, timeline }: ChartPeriod,
  size: BucketSize,
): SeasonBucket[] {
  const settings = useSettings();
  const weatherDays = useDays('weatherDays', { flockId, range });
  return useMemo(() => {
    const coordinates = getCoordinates(settings);
    return groupIntoBuckets(timeline, size, getFirstWeekday()).map((bucket) => ({
      ...bucket,
      temperatures: getMeanTemperatures(weatherDays, bucket),
      daylightHours:
        coordinates && getDaylightHours(getMiddleDate(bucket), coordinates.lat, coordinates.lon),
    }));
  }, [timeline, size, weatherDays, settings]);
}
