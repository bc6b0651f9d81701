import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { EGG_PATH, EGG_VIEW_BOX } from './egg-path';

interface EggShapeProps {
  height: number;
  fill?: string;
  stroke?: string;
}

export const EggShape = memo(function EggShape({
  height,
  fill = 'none',
  stroke,
}: EggShapeProps): ReactNode {
  const width = (height * EGG_VIEW_BOX.width) / EGG_VIEW_BOX.height;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${EGG_VIEW_BOX.width} ${EGG_VIEW_BOX.height}`}
    >
      <Path d={EGG_PATH} fill={fill} stroke={stroke} strokeWidth={1.4} />
    </Svg>
  );
});
