import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from './theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: ColumnProps): ReactNode {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  // React Native removes a view that only affects layout, and its live region with it.
  const isLiveRegion = props['aria-live'] !== undefined;
  return (
    <View collapsable={!isLiveRegion} style={[layout, fill && styles.fill, style]} {...props} />
  );
}

export function Row({ wrap, style, ...props }: ColumnProps & { wrap?: boolean }): ReactNode {
  return (
    <Column gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
