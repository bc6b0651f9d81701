import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';

import { getToday } from '@/domain/dates';
import { createStylesHook, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/ui/theme';
import { ToastOutlet } from '@/ui/toast';

import { useSelectedDate } from '../today/selected-date';
import { EggButton } from './egg-button';
import { SaveErrorNotice } from './save-error-notice';
import { TabButton } from './tab-button';
import { TABS, type Tab } from './tabs';

/** How far the egg button extends above the bar. */
const EGG_BUTTON_OVERHANG = 22;
const BAR_HEIGHT = 64;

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

    return (
      <TabButton
        key={tab.routeName}
        tab={tab}
        isSelected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      />
    );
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
  tab: { flex: 1, minWidth: 0, height: BAR_HEIGHT, marginTop: EGG_BUTTON_OVERHANG },
}));
