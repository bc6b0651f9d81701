import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';

import { compareDates } from '@/domain/dates';
import type { Bird } from '@/domain/schemas/bird';
import { useSettings } from '@/store/hooks';
import { ChartViewer } from '@/ui/chart/chart-viewer';
import { LineMark } from '@/ui/chart/line-mark';
import { Plot } from '@/ui/chart/plot';
import type { Panel } from '@/ui/chart/plot-panel';
import { createValueAxis } from '@/ui/chart/value-axis';
import { formatDate } from '@/ui/format';

import { formatBirdWeight, getBirdWeightUnit } from '../birds/bird-weight-unit';

/** The positions of the first and last weight, which leave space for their centered labels. */
const POSITION_RANGE = [0.1, 0.9];
/** Extends the axis by this fraction, so that a small change does not look like a large one. */
const AXIS_MARGIN = 0.1;

/** Renders nothing until the bird has weights on two dates. The caller provides the card. */
export function WeightChart({ bird }: { bird: Bird }): ReactNode {
  const { weightUnit } = useSettings();
  const weights = [...bird.weights].sort((first, second) => compareDates(first.date, second.date));
  const firstDate = weights[0]?.date;
  const lastDate = weights.at(-1)?.date;
  if (!firstDate || !lastDate || firstDate === lastDate) return null;

  const getPosition = scaleLinear([Date.parse(firstDate), Date.parse(lastDate)], POSITION_RANGE);
  const unit = getBirdWeightUnit(bird.species, weightUnit);
  const values = weights.map(({ weightKg }) => weightKg * unit.unitsPerKg);
  const panel: Panel = {
    title: `Weight, ${unit.label}`,
    height: 124,
    axis: createValueAxis(
      [Math.min(...values) * (1 - AXIS_MARGIN), Math.max(...values) * (1 + AXIS_MARGIN)],
      { intervalCount: 3, minStep: 0.01 },
    ),
    renderMarks: (scales) => <LineMark values={values} color="bar" hasDots {...scales} />,
  };
  return (
    <ChartViewer
      listTitle="Weights"
      itemName="weight"
      items={weights}
      describeItem={({ date, weightKg }) => ({
        title: formatDate(date),
        value: formatBirdWeight(weightKg, bird.species, weightUnit),
      })}
      renderChart={(selection) => (
        <Plot
          label={`${bird.name}’s weight, line chart`}
          positions={weights.map(({ date }) => getPosition(Date.parse(date)))}
          axisLabels={[
            { index: 0, text: formatDate(firstDate) },
            { index: weights.length - 1, text: formatDate(lastDate) },
          ]}
          panels={[panel]}
          {...selection}
        />
      )}
    />
  );
}
