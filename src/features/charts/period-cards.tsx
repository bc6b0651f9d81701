import type { ReactNode } from 'react';

import { getEggBreakdown } from '@/domain/laying/breakdown';
import { listEntries } from '@/domain/laying/timeline';
import { useRecords } from '@/store/hooks';
import { useToday } from '@/ui/use-today';

import { LayingDropCard } from '../laying-drop/laying-drop-card';
import { BreakdownCard } from './breakdown-card';
import { EggChartCard } from './egg-chart-card';
import { useChartPeriod, type PeriodProps } from './use-timeline';

/** The charts for the `dayCount` days through today. */
export function PeriodCards({ flockId, dayCount }: PeriodProps): ReactNode {
  const today = useToday();
  const birds = useRecords('birds');
  const period = useChartPeriod(flockId, dayCount);
  const entries = listEntries(period.timeline);
  const { byHen, byBreed, uncreditedCount } = getEggBreakdown({ flockId, entries, birds, today });
  return (
    <>
      <LayingDropCard flockId={flockId} />
      <EggChartCard key={dayCount} {...period} />
      <BreakdownCard groupName="hen" groups={byHen} uncreditedCount={uncreditedCount} />
      <BreakdownCard groupName="breed" groups={byBreed} uncreditedCount={uncreditedCount} />
    </>
  );
}
