import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { StoreContext, useStore } from './hooks';
import type { FlockStore } from './open-store';

const DEBOUNCE_DELAY_MS = 300;

function subscribeDebounced(store: FlockStore, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = store.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(listener, DEBOUNCE_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * Renders `children` once after a series of changes, so that a chart delays neither the egg count
 * nor its confirmation. A render of the parent still shows the current data at once.
 */
export function DebouncedStoreUpdates({ children }: PropsWithChildren): ReactNode {
  const store = useStore();
  const debouncedStore = useMemo<FlockStore>(
    () => ({ ...store, subscribe: (listener) => subscribeDebounced(store, listener) }),
    [store],
  );
  return <StoreContext value={debouncedStore}>{children}</StoreContext>;
}
