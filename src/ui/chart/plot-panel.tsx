import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatNumber } from '../format';
import { useColors } from '../theme';
import { ChartLabel } from './chart-label';
import type { ValueAxis } from './value-axis';

export const VALUE_AXIS_WIDTH = 30;

const PADDING = { top: 28, bottom: 12 };
const TITLE_CENTER_Y = 9;
const TICK_LABEL_GAP = 6;

export interface PlotScales {
  /** Returns the horizontal center of the item at `index`. */
  getX(index: number): number;
  getY(value: number): number;
  /** The width available to each item. */
  slotWidth: number;
}

export interface Panel {
  title: string;
  height: number;
  axis: ValueAxis;
  /** Returns SVG elements. */
  renderMarks(scales: PlotScales): ReactNode;
  /** Returns `ChartLabel` elements. */
  renderLabels?(scales: PlotScales): ReactNode;
}

interface PlotPanelProps extends Omit<PlotScales, 'getY'> {
  panel: Panel;
  width: number;
}

export function PlotPanel({ panel, width, getX, slotWidth }: PlotPanelProps): ReactNode {
  const colors = useColors();
  const { title, height, axis } = panel;
  const getY = scaleLinear([axis.min, axis.max], [height - PADDING.bottom, PADDING.top]);
  const scales = { getX, getY, slotWidth };
  return (
    <View>
      <Svg width={width} height={height}>
        {axis.ticks.map((tick) => (
          <Line
            key={tick}
            x1={VALUE_AXIS_WIDTH}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.border}
          />
        ))}
        {panel.renderMarks(scales)}
      </Svg>
      <ChartLabel x={0} y={TITLE_CENTER_Y} anchor="start" text={title} isBold />
      {axis.ticks.map((tick) => (
        <ChartLabel
          key={tick}
          x={VALUE_AXIS_WIDTH - TICK_LABEL_GAP}
          y={getY(tick)}
          anchor="end"
          text={formatNumber(tick, 2)}
        />
      ))}
      {panel.renderLabels?.(scales)}
    </View>
  );
}
