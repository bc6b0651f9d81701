import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ARTWORK_COLORS } from './canvas';

const LEGS_PATH = 'M-3 -11V0h4M4 -11V0h4';
const COMB_AND_WATTLE_PATH =
  'M7 -46a3 3 0 0 1 2 -6a3.2 3.2 0 0 1 6 -0.5a2.8 2.8 0 0 1 3 4.5ZM19 -40c5 2 5.5 7.5 2 7.5s-4 -4 -2 -7.5Z';
const BEAK_PATH = 'M18 -45l7 3.2l-7 2.6Z';
const BODY_PATH =
  'M-23 -27c-6 -2 -8 -9 -3 -10c-3 -6 1 -9 5 -6c2 -4 7 -2 8 3c1 5 3 8 8 8c6 0 9 -4 10 -10c1 -8 14 -9 14 1c0 7 3 10 3 16c0 10 -10 16 -21 16c-13 0 -22 -7 -24 -18Z';
const WING_PATH = 'M-14 -26c6 1 12 -2 18 -1c8 2 6 12 -3 12c-7 0 -13 -5 -15 -11Z';

export interface HenFigureProps {
  /** Positions the hen. Untransformed, it faces right with its feet at the origin. */
  transform: string;
  bodyColor: string;
  wingColor: string;
}

export function HenFigure({ transform, bodyColor, wingColor }: HenFigureProps): ReactNode {
  return (
    <G transform={transform}>
      <Path
        d={LEGS_PATH}
        fill="none"
        stroke={ARTWORK_COLORS.accent}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Path d={COMB_AND_WATTLE_PATH} fill={ARTWORK_COLORS.red} />
      <Path d={BEAK_PATH} fill={ARTWORK_COLORS.ray} />
      <Path d={BODY_PATH} fill={bodyColor} />
      <Path d={WING_PATH} fill={wingColor} />
      <Circle cx={14} cy={-42.5} r={1.4} fill={ARTWORK_COLORS.text} />
    </G>
  );
}
