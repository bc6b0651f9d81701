import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Notifies every listener added since the mock of `AppState.addEventListener` was last cleared. */
export function enterForeground() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => subscriptions.forEach(([, listener]) => listener('active')));
}
