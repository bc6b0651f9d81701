/**
 * Resolves in a later task, after pending input and rendering. It uses no timer, because Android
 * fires timers once a frame, and not at all while the app is in the background.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
