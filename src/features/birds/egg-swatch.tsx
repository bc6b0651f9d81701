import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EggColour } from '@/domain/schemas/bird';
import { EggShape } from '@/ui/egg-shape';
import { EGG_SHELL_COLORS, SPACING, useColors } from '@/ui/theme';

export function EggSwatch({ eggColour }: { eggColour: EggColour }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.swatch}>
      <EggShape height={24} fill={EGG_SHELL_COLORS[eggColour]} stroke={colors.inputBorder} />
    </View>
  );
}

const styles = StyleSheet.create({ swatch: { paddingLeft: SPACING.xs } });
