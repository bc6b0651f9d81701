import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { EggColour } from '@/domain/schemas/bird';

export const LIGHT_COLORS = {
  background: '#FAF6EE',
  card: '#FFFFFF',
  chip: '#F3ECDF',
  border: '#E9E0D0',
  inputBorder: '#94887A',
  text: '#2B2118',
  textMuted: '#6B5D4F',
  primary: '#F5B323',
  onPrimary: '#2B2118',
  accent: '#9A4312',
  bar: '#C47A08',
  uncredited: '#94887A',
  success: '#2F6B3C',
  successBackground: '#E4F0E1',
  warning: '#A32D1E',
  warningBackground: '#FBE7E1',
  info: '#2B6483',
  eggShell: '#FFFDF7',
  backdrop: 'rgba(25, 21, 17, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#191511',
  card: '#26201A',
  chip: '#332A22',
  border: '#3A3128',
  inputBorder: '#8A7E70',
  text: '#F5EDE0',
  textMuted: '#B8AA98',
  accent: '#F2B866',
  bar: '#E9A825',
  uncredited: '#8A7E70',
  success: '#9BD3A3',
  successBackground: '#22331F',
  warning: '#F5A496',
  warningBackground: '#3F211C',
  info: '#8CC4E3',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** The same in both schemes. `onPrimary` text has a contrast above 4.5 on each. */
export const EGG_SHELL_COLORS: Record<EggColour, string> = {
  white: '#F1EDE4',
  cream: '#E9DDBE',
  brown: '#E3B584',
  darkBrown: '#C98F68',
  blue: '#B8D6D1',
  green: '#BFCB9B',
  speckled: '#D9C3A9',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { field: 14, notice: 16, card: 20, full: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
export const DISPLAY_FONT = 'Fraunces_600SemiBold';

const ColorsContext = createContext(LIGHT_COLORS);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Builds one style sheet per color scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
