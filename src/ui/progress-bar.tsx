import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADIUS } from './theme';

/** `fraction` ranges from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: RADIUS.full, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.bar },
}));
