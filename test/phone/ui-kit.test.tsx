import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { addBird, deleteBirds } from '@/store/commands/birds';
import { ListCell } from '@/ui/list-cell';

import { renderApp } from '../support/render-app';

test('a row is named by its title, and its subtitle is its value', async () => {
  await renderApp({ initialUrl: '/records' });
  expect(screen.getByLabelText('Health')).toHaveAccessibilityValue({ text: 'Nothing noted yet' });
});

test('the live region of the toast is exempt from view flattening', async () => {
  await renderApp();
  const outlet = screen.root.find(({ type, props }) => type === 'View' && props.role === 'status');
  expect(outlet.props).toMatchObject({ 'aria-live': 'polite', collapsable: false });
});

test.each([
  [true, 'none'],
  [false, 'default'],
])('with reduce motion %s, the stack animation is %s', async (isEnabled, expectedAnimation) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isEnabled);
  await renderApp();
  const stackScreen = screen.root.find(
    ({ type, props }) => type === 'RNSScreen' && props.stackPresentation,
  );
  expect(stackScreen.props.stackAnimation).toBe(expectedAnimation);
});

test('a list ignores the late layout event of a removed row', async () => {
  const { store } = await renderApp({
    initialUrl: '/flock',
    seedStore: (store, flockId) => store.execute(addBird, { flockId, name: 'Hazel' }),
  });
  const cell = screen.root.findByType(ListCell).findByType(View);
  const { onLayout } = cell.props;
  await act(() => store.execute(deleteBirds, [store.listRecords('birds')[0].id]));
  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
});
