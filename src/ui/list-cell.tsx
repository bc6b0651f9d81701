import { useFlashListContext } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * FlashList throws if a cell's layout event arrives after the list has shrunk below its `index`.
 * This cell drops such an event.
 */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
