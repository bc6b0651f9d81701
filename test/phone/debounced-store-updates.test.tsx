import { act, renderHook } from '@testing-library/react-native';

import { setPremium } from '@/store/commands/settings';
import { DebouncedStoreUpdates } from '@/store/debounced-store-updates';
import { StoreContext, useIsPremium } from '@/store/hooks';

import { openTestStore } from '../support/store';

test('a debounced hook shows a change after 300 ms', async () => {
  const store = await openTestStore();
  jest.useFakeTimers();
  const { result } = renderHook(useIsPremium, {
    wrapper: ({ children }) => (
      <StoreContext value={store}>
        <DebouncedStoreUpdates>{children}</DebouncedStoreUpdates>
      </StoreContext>
    ),
  });
  await act(() => store.execute(setPremium, true));
  expect(result.current).toBe(false);
  act(() => jest.advanceTimersByTime(300));
  expect(result.current).toBe(true);
});
