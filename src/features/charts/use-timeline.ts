import { useMemo } from 'react';

import { getTrailingRange, type DateRange } from '@/domain/dates';
import { buildTimeline, getLookupRange, type TimelineDay } from '@/domain/laying/timeline';
import type { AwayPeriod } from '@/domain/schemas/egg-day';
import { useDays, useRecords } from '@/store/hooks';
import { useToday } from '@/ui/use-today';

import type { ChartPeriod } from './chart-period';

export interface PeriodProps {
  flockId: string;
  dayCount: number;
}

export function useAwayPeriods(flockId: string): AwayPeriod[] {
  const periods = useRecords('awayPeriods');
  return useMemo(() => periods.filter((period) => period.flockId === flockId), [periods, flockId]);
}

export function useTimeline(flockId: string, { start, end }: DateRange): TimelineDay[] {
  const today = useToday();
  const awayPeriods = useAwayPeriods(flockId);
  const entries = useDays('eggDays', { flockId, range: getLookupRange({ start, end }) });
  return useMemo(
    () => buildTimeline({ entries, awayPeriods, today }, { start, end }),
    [entries, awayPeriods, today, start, end],
  );
}

export function useChartPeriod(flockId: string, dayCount: number): ChartPeriod {
  const range = getTrailingRange(useToday(), dayCount);
  return { flockId, range, timeline: useTimeline(flockId, range) };
}
