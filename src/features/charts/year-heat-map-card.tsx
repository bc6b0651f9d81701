import { useMemo, useState, type ReactNode } from 'react';

import { getYear, getYearRange } from '@/domain/dates';
import { groupIntoBuckets } from '@/domain/laying/buckets';
import { summarizeLaying } from '@/domain/laying/summary';
import { Card } from '@/ui/card';
import { ChartViewer } from '@/ui/chart/chart-viewer';
import { HeatMap } from '@/ui/chart/heat-map';
import { HeatLegend } from '@/ui/chart/legend';
import { formatCount } from '@/ui/format';
import { useToday } from '@/ui/use-today';
import { YearPicker } from '@/ui/year-picker';

import { useSelectedDate } from '../today/selected-date';
import { describeBucket } from './chart-text';
import { MarkerLegend } from './marker-legend';
import { useTimeline } from './use-timeline';

export function YearHeatMapCard({
  flockId,
  firstYear,
}: {
  flockId: string;
  firstYear: number;
}): ReactNode {
  const today = useToday();
  const { openDate } = useSelectedDate();
  const currentYear = getYear(today);
  const [year, setYear] = useState(currentYear);
  const { start, end } = getYearRange(year);
  const timeline = useTimeline(flockId, { start, end: year === currentYear ? today : end });
  const days = useMemo(() => groupIntoBuckets(timeline, 'day'), [timeline]);
  const maxEggCount = Math.max(1, ...days.map((day) => day.eggCount));
  const title = `Eggs on each day of ${year}`;
  return (
    <Card
      title="Year heat map"
      detail={formatCount(summarizeLaying(timeline).eggCount, 'egg')}
      testID="heat-map"
    >
      <YearPicker year={year} minYear={firstYear} onChange={setYear} />
      <ChartViewer
        key={year}
        listTitle={title}
        itemName={`day of ${year}`}
        items={days}
        describeItem={(day) => describeBucket(day, 'day')}
        getItemAction={(day) => ({ label: 'Open this day', onPress: () => openDate(day.start) })}
        renderChart={(selection) => (
          <>
            <HeatMap
              label={`${title}, heat map`}
              days={days}
              maxEggCount={maxEggCount}
              {...selection}
            />
            <HeatLegend maxEggCount={maxEggCount} />
            <MarkerLegend buckets={days.filter((day) => day.kind !== 'spread')} />
          </>
        )}
      />
    </Card>
  );
}
