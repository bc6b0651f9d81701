import { useMemo } from 'react';

import { getTrailingRange, type DateRange } from '@/domain/dates';
import { buildTimeline, getLookupRange, type TimelineDay } from '@/domain/laying/timeline';
import { useDays } from '@/store/hooks';
import { useToday } from '@/ui/use-today';

import { useFlockRecords } from '../common/use-flock-records';
import type { ChartPeriod } from './chart-period';

export interface PeriodProps {
  flockId: string;
  dayCount: number;
}

export function useTimeline(flockId: string, { start, end }: DateRange): TimelineDay[] {
  const today = useToday();
  const awayPeriods = useFlockRecords('awayPeriods', flockId);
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
