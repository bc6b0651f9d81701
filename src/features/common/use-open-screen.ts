import { router } from 'expo-router';
import { createContext, use, useCallback } from 'react';

export type TabGroup = '(today)' | '(flock)' | '(records)' | '(settings)';

/** The route group of the stack that contains the screen. */
export const TabGroupContext = createContext<TabGroup>('(today)');

/**
 * Returns a function that opens `path` above the first screen of `tabGroup`, which defaults to the
 * current tab. Without an explicit group, expo-router can resolve a shared route to another tab.
 */
export function useOpenScreen(): (path: `/${string}`, tabGroup?: TabGroup) => void {
  const currentTabGroup = use(TabGroupContext);
  return useCallback(
    (path, tabGroup = currentTabGroup) =>
      router.navigate(`/${tabGroup}${path}`, { withAnchor: true }),
    [currentTabGroup],
  );
}
