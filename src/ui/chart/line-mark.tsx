import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useColors, type ColorName } from '../theme';
import type { PlotScales } from './plot-panel';

export interface LineStyle {
  color: ColorName;
  /** Alternating lengths of dashes and gaps. */
  dashPattern?: readonly number[];
  /** Draws a dot for every value. By default, only a value with no neighbor has one. */
  hasDots?: boolean;
}

interface LineMarkProps extends LineStyle, Pick<PlotScales, 'getX' | 'getY'> {
  /** A null value leaves a gap in the line. */
  values: readonly (number | null)[];
}

export function LineMark({
  values,
  color,
  dashPattern,
  hasDots,
  getX,
  getY,
}: LineMarkProps): ReactNode {
  const stroke = useColors()[color];
  const hasValue = (index: number): boolean => typeof values[index] === 'number';
  const isIsolated = (index: number): boolean => !hasValue(index - 1) && !hasValue(index + 1);
  const createPath = line<number | null>()
    .defined((value) => value !== null)
    .x((_value, index) => getX(index))
    .y((value) => getY(value ?? 0))
    .curve(curveMonotoneX);
  return (
    <>
      <Path
        d={createPath(values) ?? ''}
        fill="none"
        stroke={stroke}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={dashPattern}
      />
      {values.map((value, index) =>
        value !== null && (hasDots || isIsolated(index)) ? (
          <Circle
            key={index}
            cx={getX(index)}
            cy={getY(value)}
            r={hasDots ? 3.5 : 2}
            fill={stroke}
          />
        ) : null,
      )}
    </>
  );
}
