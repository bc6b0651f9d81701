import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';

import { CANVAS } from './canvas';

/** An upper estimate of a character's average width, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const BOX_HEIGHT_RATIO = 2.6;
const MARGIN = 14;

/** Positions and sizes are in canvas units. */
export interface CanvasLabel {
  text: string;
  centerX?: number;
  centerY: number;
  maxWidth?: number;
  maxFontSize: number;
  color: string;
  variant: 'heading' | 'label';
}

interface CanvasTextProps extends CanvasLabel {
  /** Density-independent pixels per canvas unit. */
  scale: number;
}

/**
 * Centered text that shrinks to fit `maxWidth`. It is not SVG text, because a browser captures an
 * SVG without the page's fonts. As part of a picture, it ignores the system text size.
 */
export function CanvasText({
  text,
  scale,
  centerX = CANVAS.width / 2,
  centerY,
  maxWidth = CANVAS.width - 2 * MARGIN,
  maxFontSize,
  color,
  variant,
}: CanvasTextProps): ReactNode {
  const fontSize = Math.min(maxFontSize, maxWidth / (text.length * CHARACTER_WIDTH_RATIO));
  const boxHeight = fontSize * BOX_HEIGHT_RATIO;
  return (
    <View
      style={{
        position: 'absolute',
        left: (centerX - maxWidth / 2) * scale,
        top: (centerY - boxHeight / 2) * scale,
        width: maxWidth * scale,
        height: boxHeight * scale,
        justifyContent: 'center',
      }}
    >
      <Text
        variant={variant}
        align="center"
        allowFontScaling={false}
        style={{ color, fontSize: fontSize * scale }}
      >
        {text}
      </Text>
    </View>
  );
}
