import { useState, type ReactNode } from 'react';

import type { BucketSize } from '@/domain/laying/buckets';
import { Card } from '@/ui/card';
import { formatDateRange } from '@/ui/format';
import { toOptions } from '@/ui/options';
import { SegmentedControl } from '@/ui/segmented-control';

import { YEAR_DAYS, type ChartPeriod } from './chart-period';
import { EggChart } from './egg-chart';
import { SeasonFootnote } from './season-footnote';

const SIZE_OPTIONS = toOptions<BucketSize>({ day: 'Days', week: 'Weeks', month: 'Months' });

export function EggChartCard(period: ChartPeriod): ReactNode {
  const isYear = period.timeline.length === YEAR_DAYS;
  const [size, setSize] = useState<BucketSize>(isYear ? 'week' : 'day');
  return (
    <Card title={`By ${size}`} detail={formatDateRange(period.range)} testID="egg-chart">
      {isYear && (
        <SegmentedControl label="Bars" options={SIZE_OPTIONS} value={size} onChange={setSize} />
      )}
      <EggChart key={size} period={period} size={size} />
      <SeasonFootnote {...period} />
    </Card>
  );
}
