import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a second, interruptible render, so that they do not delay the first paint. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
