import { area, curveMonotoneX } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useColors, type ColorName } from '../theme';
import type { PlotScales } from './plot-panel';

interface AreaMarkProps extends Pick<PlotScales, 'getX' | 'getY'> {
  /** A null value leaves a gap in the area. */
  upperValues: readonly (number | null)[];
  lowerValues: readonly (number | null)[];
  color: ColorName;
}

export function AreaMark({
  upperValues,
  lowerValues,
  color,
  getX,
  getY,
}: AreaMarkProps): ReactNode {
  const colors = useColors();
  const createPath = area<number | null>()
    .defined((value) => value !== null)
    .x((_value, index) => getX(index))
    .y0((_value, index) => getY(lowerValues[index] ?? 0))
    .y1((value) => getY(value ?? 0))
    .curve(curveMonotoneX);
  return <Path d={createPath(upperValues) ?? ''} fill={colors[color]} fillOpacity={0.18} />;
}
