import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { countDaysBetween } from '@/domain/dates';
import { getHatchRate } from '@/domain/incubation';
import type { Incubation } from '@/domain/schemas/chicks';
import { EGG_PATH } from '@/ui/egg-path';
import { EGG_SHELL_COLORS, useColors } from '@/ui/theme';
import { useToday } from '@/ui/use-today';

const RING = { cx: 28, cy: 28, r: 26, fill: 'none', strokeWidth: 4 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface IncubationRingProps {
  incubation: Incubation;
  size: number;
}

/** An egg inside a ring that shows the elapsed time, or the hatch rate after the end. */
export function IncubationRing({ incubation, size }: IncubationRingProps): ReactNode {
  const colors = useColors();
  const today = useToday();
  const hasEnded = incubation.endedOn !== null;
  const elapsedFraction = countDaysBetween(incubation.setOn, today) / incubation.incubationDays;
  const fraction = hasEnded ? getHatchRate(incubation) : elapsedFraction;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 56 56">
      <Circle {...RING} stroke={colors.border} />
      {fraction > 0 && (
        <Circle
          {...RING}
          stroke={hasEnded ? colors.success : colors.bar}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform="rotate(-90 28 28)"
        />
      )}
      <Path d={EGG_PATH} fill={EGG_SHELL_COLORS.brown} transform="translate(16 12.5)" />
    </Svg>
  );
}
