import { hasEntry, type Bucket } from '@/domain/laying/buckets';

import { formatNumber } from '../format';
import { BarMark } from './bar-mark';
import { ChartLabel } from './chart-label';
import type { Panel } from './plot-panel';
import { createCountAxis } from './value-axis';

const BAR_WIDTH_FRACTION = 0.66;
const MAX_BAR_WIDTH = 30;
const MIN_LABELED_SLOT_WIDTH = 28;
const VALUE_LABEL_OFFSET = 11;

interface BarPanelOptions extends Pick<Panel, 'title' | 'height'> {
  buckets: readonly Bucket[];
  valueField: 'eggCount' | 'eggsPerDay';
  selectedIndex: number;
}

/** Bars that are wide enough show their values. */
export function createBarPanel({
  buckets,
  valueField,
  selectedIndex,
  ...options
}: BarPanelOptions): Panel {
  const bars = buckets.map((bucket) => ({
    kind: bucket.kind,
    value: hasEntry(bucket) ? bucket[valueField] : null,
  }));
  return {
    ...options,
    axis: createCountAxis(bars.map((bar) => bar.value ?? 0)),
    renderMarks: ({ getX, getY, slotWidth }) =>
      bars.map(({ kind, value }, index) => (
        <BarMark
          key={index}
          kind={kind}
          x={getX(index)}
          top={getY(value ?? 0)}
          bottom={getY(0)}
          width={Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH)}
          isSelected={index === selectedIndex}
        />
      )),
    renderLabels: ({ getX, getY, slotWidth }) =>
      slotWidth >= MIN_LABELED_SLOT_WIDTH &&
      bars.map(({ value }, index) =>
        value === null ? null : (
          <ChartLabel
            key={index}
            x={getX(index)}
            y={getY(value) - VALUE_LABEL_OFFSET}
            text={formatNumber(value, 1)}
          />
        ),
      ),
  };
}
