import { Stack, useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { StoreUpdatesEnabledContext } from '@/store/hooks';
import { useReducedMotion } from '@/ui/use-reduced-motion';

import { TabGroupContext, type TabGroup } from '../common/use-open-screen';
import { ErrorScreen } from './error-screen';

/** The first screen of each tab's stack. A deep link opens above it. */
export const STACK_SETTINGS = {
  today: { anchor: 'index' },
  flock: { anchor: 'flock' },
  records: { anchor: 'records' },
  settings: { anchor: 'settings' },
};

/** Keeps a screen that is not focused from rendering on an egg tap. */
function FocusedStoreUpdates({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return <StoreUpdatesEnabledContext value={isFocused}>{children}</StoreUpdatesEnabledContext>;
}

export function StackLayout({ segment }: { segment: TabGroup }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <TabGroupContext value={segment}>
      <Stack
        // Each screen has its own boundary, so the tab bar and the other screens stay mounted.
        unstable_screenErrorBoundary={ErrorScreen}
        screenLayout={({ children }) => <FocusedStoreUpdates>{children}</FocusedStoreUpdates>}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      />
    </TabGroupContext>
  );
}
