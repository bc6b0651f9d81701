import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { DISPLAY_FONT, useColors, type ColorName } from './theme';

/** Display sizes are already large, so they follow the system text size only up to this factor. */
export const MAX_DISPLAY_FONT_SCALE = 1.4;

const variantStyles = StyleSheet.create({
  title: { fontFamily: DISPLAY_FONT, fontSize: 30 },
  figure: { fontFamily: DISPLAY_FONT, fontSize: 28 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 19 },
  body: { fontSize: 16, lineHeight: 21 },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 12 },
});

type TextVariant = keyof typeof variantStyles;

/** The other variants follow the system text size without a limit. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: MAX_DISPLAY_FONT_SCALE,
  figure: MAX_DISPLAY_FONT_SCALE,
  heading: 1.7,
};

/** Limits the font scale in a region that does not scroll, so that it leaves space for the content. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textMuted` for `caption` and `small`, and to `text` for the other variants. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const defaultColor = variant === 'caption' || variant === 'small' ? 'textMuted' : 'text';
  const maxFontScale = use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyles[variant],
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
