import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { detectLayingDrop } from '@/domain/laying/drop';
import { setDayTotal } from '@/store/commands/eggs';
import { setPremium } from '@/store/commands/settings';

import { setClock } from '../support/clock';
import { createEntries, repeatTotal, TODAY } from '../support/laying-fixtures';
import { pressButton, renderApp } from '../support/render-app';

jest.mock('@/domain/laying/drop', () => {
  const actual = jest.requireActual('@/domain/laying/drop');
  return { ...actual, detectLayingDrop: jest.fn(actual.detectLayingDrop) };
});

const HALVED_TOTALS = [...repeatTotal(4, 16), ...repeatTotal(2, 14), null];

/** `totals` ends on Tuesday 30 June. */
function renderWithTotals(initialUrl: string, totals: (number | null)[]) {
  setClock(`${TODAY}T12:00`);
  return renderApp({
    initialUrl,
    seedStore: (store, flockId) =>
      Promise.all(
        createEntries(totals).map((entry) => store.execute(setDayTotal, { ...entry, flockId })),
      ),
  });
}

/** The value axis is 30 points wide, which leaves 10 points for each of the 30 days. */
function tapDayChart(locationX: number) {
  const chart = screen.getByLabelText('Eggs by day, bar chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX, locationY: 5 } });
}

test('a tap above a bar reads out its day', async () => {
  await renderWithTotals('/charts', [7, 1, 2]);
  tapDayChart(309);
  expect(screen.getByText(/28 Jun: 7 eggs/)).toBeOnTheScreen();
});

test('a readout is announced explicitly only on iOS, which has no live regions', async () => {
  await renderWithTotals('/charts', [7, 1, 2]);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await pressButton('Earlier day');
  const expectedCalls = Platform.OS === 'ios' ? [[expect.stringMatching(/29 Jun: 1 egg$/)]] : [];
  expect(announce.mock.calls).toEqual(expectedCalls);
});

test('the range falls back to 30 days when premium is revoked', async () => {
  const { store } = await renderWithTotals('/charts', [3]);
  await act(() => store.execute(setPremium, true));
  fireEvent.press(screen.getByRole('radio', { name: '1 y' }));
  await act(() => store.execute(setPremium, false));
  expect(screen.getByRole('radio', { name: '30 d' })).toBeChecked();
});

test('an egg tap does not run drop detection again', async () => {
  await renderWithTotals('/', HALVED_TOTALS);
  expect(detectLayingDrop).toHaveBeenCalled();
  jest.mocked(detectLayingDrop).mockClear();
  await pressButton('Log an egg');
  expect(detectLayingDrop).not.toHaveBeenCalled();
});

test('Dismiss hides the drop notice', async () => {
  await renderWithTotals('/', HALVED_TOTALS);
  await pressButton('Dismiss');
  expect(screen.queryByText('Fewer eggs lately')).toBeNull();
});
