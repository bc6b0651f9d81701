import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text';

/** Labels have fixed positions. The readout and the list repeat their values at any text size. */
const MAX_FONT_SCALE = 1.2;
const BOX_WIDTH = 96;
const BOX_HEIGHT = 18;

const ANCHOR_STYLES = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  middle: { alignItems: 'center', width: BOX_WIDTH, marginLeft: -BOX_WIDTH / 2 },
  end: { alignItems: 'flex-end', width: BOX_WIDTH, marginLeft: -BOX_WIDTH },
});

interface ChartLabelProps {
  x: number;
  /** The vertical center of the text. */
  y: number;
  anchor?: keyof typeof ANCHOR_STYLES;
  text: string;
  isBold?: boolean;
}

/** Text at a position on a `ChartSurface`. */
export function ChartLabel({ x, y, anchor = 'middle', text, isBold }: ChartLabelProps): ReactNode {
  return (
    <View style={[styles.box, ANCHOR_STYLES[anchor], { left: x, top: y - BOX_HEIGHT / 2 }]}>
      <Text variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE} style={isBold && styles.bold}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', minHeight: BOX_HEIGHT, justifyContent: 'center' },
  bold: { fontWeight: '600' },
});
