import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { DISPLAY_FONT, useColors, type ColorName } from './theme';

/** Display sizes are already large, so they follow the system text size only up to this factor. */
export const MAX_DISPLAY_FONT_SCALE = 1.4;

const variantStyles = StyleSheet.create({
  title: { fontFamily: DISPLAY_FONT, fontSize: 30 },
  figure: { fontFamily: DISPLAY_FONT, fontSize: 28 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 19 },
  body: { fontSize: 16 },
  strong: { fontSize: 16, fontWeight: '600' },
  caption: { fontSize: 14 },
  label: { fontSize: 14, fontWeight: '600' },
  small: { fontSize: 12 },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantStyles;
  /** Defaults to `textMuted` for `caption` and `small`, and to `text` for the other variants. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const defaultColor = variant === 'caption' || variant === 'small' ? 'textMuted' : 'text';
  const isDisplaySize = variant === 'title' || variant === 'figure';
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplaySize ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[
        variantStyles[variant],
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
