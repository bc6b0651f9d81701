import { useIsFocused } from 'expo-router';
import { Activity, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Suspends the layout effects of a list while a browser hides its screen. Under `display: none`
 * every row measures 0 pixels, and FlashList would render all of them to fill the viewport.
 */
export function ListActivity({ children }: PropsWithChildren): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>;
}
