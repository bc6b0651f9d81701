import type { DateRange } from '@/domain/dates';
import type { TimelineDay } from '@/domain/laying/timeline';

export const MONTH_DAYS = 30;
export const YEAR_DAYS = 365;

/** The days that the Charts screen shows. `timeline` has one item for each day of `range`. */
export interface ChartPeriod {
  flockId: string;
  range: DateRange;
  timeline: readonly TimelineDay[];
}
