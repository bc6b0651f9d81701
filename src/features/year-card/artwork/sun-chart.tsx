import { pointRadial } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { EGG_PATH, EGG_VIEW_BOX } from '@/ui/egg-path';

import { ARTWORK_COLORS, SUN_CENTER } from './canvas';

const DISC_RADIUS = 65;
const RAY_START_RADIUS = 72;
const MAX_RAY_LENGTH = 38;
const GLOW_RADII = [204, 168, 134];
const EGG_SCALE = 4.2;
const EGG_TRANSFORM = `scale(${EGG_SCALE}) translate(${-EGG_VIEW_BOX.width / 2} ${-EGG_VIEW_BOX.height / 2})`;

/** Returns the offset from the sun's center of segment `index` of `count`, clockwise from the top. */
export function getSegmentOffset(index: number, count: number, radius: number): [number, number] {
  return pointRadial((2 * Math.PI * (index + 0.5)) / count, radius);
}

/** An egg inside a sun that has one ray per week. `weeklyEggCounts` has a value above 0. */
export function SunChart({ weeklyEggCounts }: { weeklyEggCounts: readonly number[] }): ReactNode {
  const maxEggCount = Math.max(...weeklyEggCounts);

  function renderRay(eggCount: number, week: number): ReactNode {
    const [x1, y1] = getSegmentOffset(week, weeklyEggCounts.length, RAY_START_RADIUS);
    if (eggCount === 0)
      return <Circle key={week} cx={x1} cy={y1} r={1.8} fill={ARTWORK_COLORS.emptyRay} />;
    const endRadius = RAY_START_RADIUS + (MAX_RAY_LENGTH * eggCount) / maxEggCount;
    const [x2, y2] = getSegmentOffset(week, weeklyEggCounts.length, endRadius);
    const color = eggCount === maxEggCount ? ARTWORK_COLORS.red : ARTWORK_COLORS.ray;
    return (
      <Line
        key={week}
        x1={x1}
        y1={y1}
        x2={x2}
        y2={y2}
        stroke={color}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
    );
  }

  return (
    <G transform={`translate(${SUN_CENTER.x} ${SUN_CENTER.y})`}>
      {GLOW_RADII.map((radius) => (
        <Circle key={radius} r={radius} fill={ARTWORK_COLORS.glow} fillOpacity={0.4} />
      ))}
      {weeklyEggCounts.map(renderRay)}
      <Circle r={DISC_RADIUS} fill={ARTWORK_COLORS.yolk} />
      <Path d={EGG_PATH} fill={ARTWORK_COLORS.shell} transform={EGG_TRANSFORM} />
    </G>
  );
}
