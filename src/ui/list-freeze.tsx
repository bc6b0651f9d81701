import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/**
 * Stops a list from rendering while a browser hides its screen. Under `display: none` every row
 * measures 0 pixels, and FlashList would render all of them to fill the viewport.
 */
export function ListFreeze({ children }: PropsWithChildren): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <Freeze freeze={isHidden}>{children}</Freeze>;
}
