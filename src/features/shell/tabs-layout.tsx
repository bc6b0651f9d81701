import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useColors } from '@/ui/theme';

import { SelectedDateProvider } from '../today/selected-date';
import { BackgroundTasks } from './background-tasks';
import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export function TabsLayout(): ReactNode {
  const colors = useColors();
  return (
    <SelectedDateProvider>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      >
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} />
        ))}
      </Tabs>
      <BackgroundTasks />
    </SelectedDateProvider>
  );
}
