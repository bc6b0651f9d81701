import { memo, type ReactNode } from 'react';

import { getTrailingRange, type DateRange } from '@/domain/dates';
import { listBirdEntries } from '@/domain/laying/bird-entries';
import { groupIntoBuckets, hasEntry } from '@/domain/laying/buckets';
import { getPrecedingRange } from '@/domain/laying/summary';
import { buildTimeline, getLookupRange, type TimelineDay } from '@/domain/laying/timeline';
import { DAYS_PER_WEEK } from '@/domain/months';
import type { Bird } from '@/domain/schemas/bird';
import { useDays, useIsPremium } from '@/store/hooks';
import { createBarPanel } from '@/ui/chart/bar-panel';
import { ChartViewer, type ChartSelection } from '@/ui/chart/chart-viewer';
import { listEvenPositions, Plot } from '@/ui/chart/plot';
import { useToday } from '@/ui/use-today';

import { useFlockRecords } from '../common/use-flock-records';
import { MONTH_DAYS } from './chart-period';
import { describeBucket } from './chart-text';
import { listDateLabels } from './date-axis';
import { MarkerLegend } from './marker-legend';
import { PeriodChange } from './period-change';

/** A chart of more than 30 days requires premium. */
const WEEK_COUNTS = { standard: 4, premium: 26 };

function useBirdTimeline(bird: Bird, range: DateRange): TimelineDay[] {
  const today = useToday();
  const awayPeriods = useFlockRecords('awayPeriods', bird.flockId);
  const entries = listBirdEntries(useDays('eggDays', { range: getLookupRange(range) }), bird);
  return buildTimeline({ entries, awayPeriods, today }, range);
}

/** Charts whole weeks that end today. Renders nothing if the bird was absent for all of them. */
export const BirdTrend = memo(function BirdTrend({ bird }: { bird: Bird }): ReactNode {
  const today = useToday();
  const weekCount = useIsPremium() ? WEEK_COUNTS.premium : WEEK_COUNTS.standard;
  const chartRange = getTrailingRange(today, weekCount * DAYS_PER_WEEK);
  const firstWeekday = new Date(chartRange.start).getUTCDay();
  const weeks = groupIntoBuckets(useBirdTimeline(bird, chartRange), 'week', firstWeekday);
  const monthRange = getTrailingRange(today, MONTH_DAYS);
  const currentMonth = useBirdTimeline(bird, monthRange);
  const previousMonth = useBirdTimeline(bird, getPrecedingRange(monthRange));
  if (!weeks.some(hasEntry)) return null;

  const title = `${bird.name}’s eggs by week`;

  function renderChart(selection: ChartSelection): ReactNode {
    const panel = createBarPanel({
      title: 'Eggs a week',
      height: 128,
      buckets: weeks,
      valueField: 'eggCount',
      selectedIndex: selection.selectedIndex,
    });
    return (
      <>
        <Plot
          label={`${title}, bar chart`}
          positions={listEvenPositions(weeks.length)}
          axisLabels={listDateLabels(weeks)}
          panels={[panel]}
          {...selection}
        />
        <MarkerLegend buckets={weeks} />
      </>
    );
  }

  return (
    <>
      <PeriodChange previous={previousMonth} current={currentMonth} />
      <ChartViewer
        listTitle={title}
        itemName="week"
        items={weeks}
        describeItem={(week) => describeBucket(week, 'week')}
        renderChart={renderChart}
      />
    </>
  );
});
