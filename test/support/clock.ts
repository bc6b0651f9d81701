/** React and promises depend on these, so tests never replace them. */
export const REAL_SCHEDULERS = ['nextTick', 'queueMicrotask', 'setImmediate'];

/** Sets the clock to `localDateTime`, such as `2026-03-10T09:30`. Timers keep advancing. */
export function setClock(localDateTime: string) {
  jest.useFakeTimers({
    now: new Date(localDateTime),
    advanceTimers: true,
    doNotFake: REAL_SCHEDULERS,
  });
}
