import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sumBy } from '@/domain/collections';

import { createStylesHook } from '../theme';
import { ChartLabel } from './chart-label';
import { ChartSurface, type SurfaceTap } from './chart-surface';
import type { ChartSelection } from './chart-viewer';
import { PlotPanel, VALUE_AXIS_WIDTH, type Panel } from './plot-panel';

const DATE_AXIS_HEIGHT = 8;
const HIGHLIGHT_WIDTH = { min: 4, max: 40 };

export interface AxisLabel {
  index: number;
  text: string;
}

interface PlotProps extends ChartSelection {
  /** The accessible name. */
  label: string;
  /** The horizontal position of each item, from 0 to 1. */
  positions: readonly number[];
  axisLabels: readonly AxisLabel[];
  /** From top to bottom. */
  panels: readonly Panel[];
}

/** Returns the centers of `itemCount` slots of equal width. */
export function listEvenPositions(itemCount: number): number[] {
  return Array.from({ length: itemCount }, (_, index) => (index + 0.5) / itemCount);
}

function createXScale(width: number): (position: number) => number {
  return scaleLinear([VALUE_AXIS_WIDTH, width]);
}

/** Panels above a shared date axis. A tap selects the nearest item. */
export function Plot({
  label,
  positions,
  axisLabels,
  panels,
  selectedIndex,
  onSelect,
}: PlotProps): ReactNode {
  const styles = useStyles();
  const panelsHeight = sumBy(panels, (panel) => panel.height);

  function selectNearestItem({ x, width }: SurfaceTap): void {
    const distances = positions.map(createXScale(width)).map((itemX) => Math.abs(itemX - x));
    onSelect(distances.indexOf(Math.min(...distances)));
  }

  function renderContent(width: number): ReactNode {
    const xScale = createXScale(width);
    const getX = (index: number): number => xScale(positions[index] ?? 0);
    const slotWidth = (width - VALUE_AXIS_WIDTH) / positions.length;
    const highlightWidth = Math.min(Math.max(slotWidth, HIGHLIGHT_WIDTH.min), HIGHLIGHT_WIDTH.max);
    const highlightLeft = getX(selectedIndex) - highlightWidth / 2;
    return (
      <>
        <View style={[styles.highlight, { left: highlightLeft, width: highlightWidth }]} />
        {panels.map((panel) => (
          <PlotPanel
            key={panel.title}
            panel={panel}
            width={width}
            slotWidth={slotWidth}
            getX={getX}
          />
        ))}
        {axisLabels.map(({ index, text }) => (
          <ChartLabel
            key={index}
            x={getX(index)}
            y={panelsHeight + DATE_AXIS_HEIGHT / 2}
            text={text}
          />
        ))}
      </>
    );
  }

  return (
    <ChartSurface
      label={label}
      height={panelsHeight + DATE_AXIS_HEIGHT}
      onTap={selectNearestItem}
      renderContent={renderContent}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    position: 'absolute',
    top: 20,
    bottom: 16,
    borderRadius: 6,
    backgroundColor: colors.chip,
  },
}));
