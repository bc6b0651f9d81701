import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions, View } from 'react-native';

import { getToday } from '@/domain/dates';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createStylesHook, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/ui/theme';
import { ToastOutlet } from '@/ui/toast';
import { Touchable } from '@/ui/touchable';

import { useSelectedDate } from '../today/selected-date';
import { EggButton } from './egg-button';
import { SaveErrorNotice } from './save-error-notice';
import { TABS, type Tab } from './tabs';

/** How far the egg button extends above the bar. */
const EGG_BUTTON_OVERHANG = 22;
const BAR_HEIGHT = 64;
const MAX_LABEL_FONT_SCALE = 1.15;

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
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
      style={styles.tab}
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isWideWindow = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const { selectDate } = useSelectedDate();

  function renderTab(tab: Tab): ReactNode {
    const route = state.routes.find(({ name }) => name === tab.routeName);
    const isSelected = route === state.routes[state.index];

    function selectTab(): void {
      // On this event, the stack of an already selected tab returns to its first screen.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(tab.routeName);
      else if (tab.routeName === '(today)') selectDate(getToday());
    }

    return <TabButton key={tab.routeName} tab={tab} isSelected={isSelected} onPress={selectTab} />;
  }

  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.messages,
          { bottom: insets.bottom + BAR_HEIGHT + EGG_BUTTON_OVERHANG + SPACING.sm },
        ]}
      >
        <SaveErrorNotice />
        <ToastOutlet />
      </KeyboardAvoidingView>
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View style={[styles.background, isWideWindow && styles.roundedBackground]} />
        {TABS.slice(0, 2).map(renderTab)}
        <EggButton />
        {TABS.slice(2).map(renderTab)}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  messages: {
    position: 'absolute',
    top: 0,
    justifyContent: 'flex-end',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // The container includes the overhang, so the whole egg button lies inside its parent's bounds.
  bar: { flexDirection: 'row', marginTop: -EGG_BUTTON_OVERHANG, pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    top: EGG_BUTTON_OVERHANG,
    bottom: 0,
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  roundedBackground: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  tab: {
    flex: 1,
    minWidth: 0,
    height: BAR_HEIGHT,
    marginTop: EGG_BUTTON_OVERHANG,
    alignItems: 'center',
    gap: 3,
  },
  selectedLabel: { fontWeight: '600' },
}));
