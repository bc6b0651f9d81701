/** Sets the clock to `localDateTime`, such as `2026-03-10T09:30`. Timers keep advancing. */
export function setClock(localDateTime: string) {
  jest.useFakeTimers({
    now: new Date(localDateTime),
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}
