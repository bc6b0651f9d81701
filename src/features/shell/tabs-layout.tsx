import { DefaultTheme, ThemeProvider } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';

import { DeferredMount } from '@/ui/deferred-mount';
import { useColors } from '@/ui/theme';

import { SelectedDateProvider } from '../today/selected-date';
import { BackgroundTasks } from './background-tasks';
import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export function TabsLayout(): ReactNode {
  const { background } = useColors();
  // The native stack shows the theme's background behind its screens during a transition.
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <SelectedDateProvider>
      <ThemeProvider value={theme}>
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
          {TABS.map((tab) => (
            <Tabs.Screen key={tab.routeName} name={tab.routeName} />
          ))}
        </Tabs>
      </ThemeProvider>
      <DeferredMount>
        <BackgroundTasks />
      </DeferredMount>
    </SelectedDateProvider>
  );
}
