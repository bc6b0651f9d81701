import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { CardContent } from '../card-content';
import { ARTWORK_COLORS, CANVAS } from './canvas';
import { CanvasText } from './canvas-text';
import { listCardLabels } from './card-labels';
import { Landscape } from './landscape';
import { SunChart } from './sun-chart';

export function CardArtwork({
  content,
  width,
}: {
  content: CardContent;
  width: number;
}): ReactNode {
  const scale = width / CANVAS.width;
  const height = CANVAS.height * scale;
  return (
    <View style={{ width, height, backgroundColor: ARTWORK_COLORS.sky }}>
      <Svg width={width} height={height} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <SunChart weeklyEggCounts={content.weeklyEggCounts} />
        <Landscape birdCount={content.birdCount} />
      </Svg>
      {listCardLabels(content).map((label, index) => (
        <CanvasText key={index} {...label} scale={scale} />
      ))}
    </View>
  );
}
