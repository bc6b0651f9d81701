import type { ReactNode } from 'react';

import { getTrailingRange } from '@/domain/dates';
import { getEggBreakdown } from '@/domain/laying/breakdown';
import { listEntries } from '@/domain/laying/timeline';
import { useRecords } from '@/store/hooks';
import { useToday } from '@/ui/use-today';

import { LayingDropCard } from '../laying-drop/laying-drop-card';
import { BreakdownCard } from './breakdown-card';
import { EggChartCard } from './egg-chart-card';
import { SummaryCard } from './summary-card';
import { useTimeline } from './use-timeline';

/** The figures and charts for the `dayCount` days through today. */
export function PeriodCards({
  flockId,
  dayCount,
}: {
  flockId: string;
  dayCount: number;
}): ReactNode {
  const today = useToday();
  const birds = useRecords('birds');
  const range = getTrailingRange(today, dayCount);
  const timeline = useTimeline(flockId, range);
  const period = { flockId, range, timeline };
  const entries = listEntries(timeline);
  const { byHen, byBreed, uncreditedCount } = getEggBreakdown({ flockId, entries, birds, today });
  return (
    <>
      <SummaryCard {...period} />
      <LayingDropCard flockId={flockId} />
      <EggChartCard key={dayCount} {...period} />
      <BreakdownCard groupName="hen" groups={byHen} uncreditedCount={uncreditedCount} />
      <BreakdownCard groupName="breed" groups={byBreed} uncreditedCount={uncreditedCount} />
    </>
  );
}
