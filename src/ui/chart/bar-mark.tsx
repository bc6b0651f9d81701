import { curveLinearClosed, line, symbol, symbolTimes } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { BucketKind } from '@/domain/laying/buckets';

import { useColors } from '../theme';

const MAX_CORNER_RADIUS = 5;
const OUTLINE_WIDTH = 1.5;
const ZERO_BAR_HEIGHT = 2.5;
const MARKER_RADIUS = { min: 1.5, max: 3 };

interface BarMarkProps {
  kind: BucketKind;
  /** The horizontal center. */
  x: number;
  top: number;
  bottom: number;
  width: number;
  isSelected?: boolean;
}

const createPolygonPath = line().curve(curveLinearClosed);

/** Returns a rectangle that fills the bar's bounds when it is drawn with `strokeWidth`. */
function getBarPath({ x, top, bottom, width }: BarMarkProps, strokeWidth: number): string {
  const inset = strokeWidth / 2;
  const [left, right] = [x - width / 2 + inset, x + width / 2 - inset];
  const lower = bottom - inset;
  const upper = Math.min(top + inset, lower);
  return (
    createPolygonPath([
      [left, lower],
      [left, upper],
      [right, upper],
      [right, lower],
    ]) ?? ''
  );
}

/** Each kind has its own shape: a solid bar, an outlined bar, a flat bar, a cross or a ring. */
export const BarMark = memo(function BarMark(props: BarMarkProps): ReactNode {
  const colors = useColors();
  const { kind, x, top, bottom, width, isSelected } = props;
  const color = isSelected ? colors.accent : colors.bar;
  const markerRadius = Math.min(Math.max(width / 2.4, MARKER_RADIUS.min), MARKER_RADIUS.max);
  const markerY = bottom - markerRadius - 2;

  switch (kind) {
    case 'eggs': {
      // A stroke with round joins gives the bar its corner radius.
      const strokeWidth = Math.min(2 * MAX_CORNER_RADIUS, width * 0.8, bottom - top);
      return (
        <Path
          d={getBarPath(props, strokeWidth)}
          fill={color}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      );
    }
    case 'spread':
      return (
        <Path
          d={getBarPath(props, OUTLINE_WIDTH)}
          fill={color}
          fillOpacity={0.15}
          stroke={color}
          strokeWidth={OUTLINE_WIDTH}
          strokeLinejoin="round"
        />
      );
    case 'zero':
      return (
        <Rect
          x={x - width / 2}
          y={bottom - ZERO_BAR_HEIGHT}
          width={width}
          height={ZERO_BAR_HEIGHT}
          rx={1}
          fill={color}
        />
      );
    case 'away':
      return (
        <Path
          d={symbol(symbolTimes, 3.5 * markerRadius ** 2)() ?? ''}
          transform={`translate(${x} ${markerY})`}
          stroke={colors.info}
          strokeWidth={OUTLINE_WIDTH}
          strokeLinecap="round"
        />
      );
    case 'noEntry':
      return <Circle cx={x} cy={markerY} r={markerRadius} fill="none" stroke={colors.uncredited} />;
  }
});
