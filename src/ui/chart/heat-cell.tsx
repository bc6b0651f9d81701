import { scaleLinear } from 'd3-scale';
import { memo, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import type { BucketKind } from '@/domain/laying/buckets';

import { useColors } from '../theme';
import { BarMark } from './bar-mark';

const getOpacity = scaleLinear([0.15, 1]);
/** The distance from a cell's center to the baseline that centers a `BarMark` marker. */
const MARKER_BASELINE_OFFSET = 4.5;

interface HeatCellProps {
  kind: BucketKind;
  /** From 0 to 1. A cell with an intensity of 0 shows the marker of its `kind`. */
  intensity: number;
  /** The center of the cell. */
  x: number;
  y: number;
  width: number;
  height: number;
  isSelected?: boolean;
}

export const HeatCell = memo(function HeatCell({
  kind,
  intensity,
  x,
  y,
  width,
  height,
  isSelected,
}: HeatCellProps): ReactNode {
  const colors = useColors();
  const bounds = { x: x - width / 2, y: y - height / 2, width, height, rx: 2 };
  const baseline = y + MARKER_BASELINE_OFFSET;
  return (
    <>
      {intensity > 0 ? (
        <Rect {...bounds} fill={colors.bar} fillOpacity={getOpacity(intensity)} />
      ) : (
        <BarMark kind={kind} x={x} top={baseline} bottom={baseline} width={width * 0.75} />
      )}
      {isSelected && <Rect {...bounds} fill="none" stroke={colors.text} strokeWidth={1.5} />}
    </>
  );
});
