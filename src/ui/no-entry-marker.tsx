import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADIUS } from './theme';

/** The hollow dot that stands for a day with no entry. */
export function NoEntryMarker(): ReactNode {
  const styles = useStyles();
  return <View style={styles.marker} />;
}

const useStyles = createStylesHook((colors) => ({
  marker: {
    width: 7,
    height: 7,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.uncredited,
  },
}));
