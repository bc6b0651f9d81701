import type { ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import type { Tab } from './tabs';

const MAX_LABEL_FONT_SCALE = 1.15;

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress(): void;
  style: ViewStyle;
}

export function TabButton({ tab, isSelected, onPress, style }: TabButtonProps): ReactNode {
  const color = isSelected ? 'accent' : 'textMuted';
  // ARIA allows `aria-selected` only inside a tab list, which may not contain the egg button.
  const selectionProps =
    Platform.OS === 'web' ? { 'aria-current': isSelected } : { 'aria-selected': isSelected };
  return (
    <Touchable
      {...selectionProps}
      label={tab.label}
      testID={tab.testID}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon source={tab.icon} color={color} size={24} />
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={isSelected && styles.selectedLabel}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 3 },
  selectedLabel: { fontWeight: '600' },
});
