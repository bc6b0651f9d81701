import type { ReactNode } from 'react';

import type { BucketSize } from '@/domain/laying/buckets';
import { DAYS_PER_WEEK } from '@/domain/months';
import type { TemperatureUnit } from '@/domain/schemas/settings';
import { useSettings } from '@/store/hooks';
import type { Action } from '@/ui/button';
import { createBarPanel } from '@/ui/chart/bar-panel';
import { ChartViewer, type ChartSelection } from '@/ui/chart/chart-viewer';
import { listEvenPositions, Plot, type AxisLabel } from '@/ui/chart/plot';
import type { Reading } from '@/ui/chart/reading-list-sheet';
import { formatHighAndLow, joinDetails } from '@/ui/format';

import { useSelectedDate } from '../today/selected-date';
import { type ChartPeriod } from './chart-period';
import { describeBucket, formatHours } from './chart-text';
import { listDateLabels, listMonthLabels, listWeekdayLabels } from './date-axis';
import { MarkerLegend } from './marker-legend';
import { createSeasonPanels } from './season-panels';
import { useSeasonBuckets, type SeasonBucket } from './use-season-buckets';

function describeSeasonBucket(
  bucket: SeasonBucket,
  size: BucketSize,
  unit: TemperatureUnit,
): Reading {
  const { temperatures, daylightHours } = bucket;
  const reading = describeBucket(bucket, size);
  const subtitle = joinDetails([
    reading.subtitle,
    temperatures && formatHighAndLow(temperatures, unit),
    daylightHours !== null && `${formatHours(daylightHours)} light`,
  ]);
  return { ...reading, subtitle };
}

function listAxisLabels(buckets: readonly SeasonBucket[], size: BucketSize): AxisLabel[] {
  if (size === 'month') return listMonthLabels(buckets);
  return buckets.length === DAYS_PER_WEEK ? listWeekdayLabels(buckets) : listDateLabels(buckets);
}

/** A bar for a week or a month shows eggs per day, so an incomplete one is comparable. */
export function EggChart({ period, size }: { period: ChartPeriod; size: BucketSize }): ReactNode {
  const { tempUnit } = useSettings();
  const { openDate } = useSelectedDate();
  const buckets = useSeasonBuckets(period, size);
  const title = `Eggs by ${size}`;

  function getOpenDayAction(bucket: SeasonBucket): Action {
    return { label: 'Open this day', onPress: () => openDate(bucket.start) };
  }

  function renderChart(selection: ChartSelection): ReactNode {
    const barPanel = createBarPanel({
      title: size === 'day' ? 'Eggs' : 'Eggs a day',
      height: 160,
      buckets,
      valueField: 'eggsPerDay',
      selectedIndex: selection.selectedIndex,
    });
    return (
      <>
        <Plot
          label={`${title}, bar chart`}
          positions={listEvenPositions(buckets.length)}
          axisLabels={listAxisLabels(buckets, size)}
          panels={[...createSeasonPanels(buckets, tempUnit), barPanel]}
          {...selection}
        />
        <MarkerLegend buckets={buckets} />
      </>
    );
  }

  return (
    <ChartViewer
      listTitle={title}
      itemName={size}
      items={buckets}
      describeItem={(bucket) => describeSeasonBucket(bucket, size, tempUnit)}
      getItemAction={size === 'day' ? getOpenDayAction : undefined}
      renderChart={renderChart}
    />
  );
}
