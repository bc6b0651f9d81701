import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { addBird } from '@/store/commands/birds';
import { addCreditedEgg } from '@/store/commands/eggs';

import { enterForeground } from '../support/app-state';
import { setClock } from '../support/clock';
import { pressButton, renderApp } from '../support/render-app';
import { executeOrThrow } from '../support/store';
import { openNativePicker, pickInstant, typeText } from './support/events';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const TODAY = '2026-03-10';

let store;
let flockId;

const getTotalField = () => screen.getByTestId('day-total');
const typeTotal = (text) => typeText('Eggs on this day', text);

async function typeKeystrokes(texts) {
  for (const text of texts) await typeTotal(text);
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  setClock(`${TODAY}T09:00`);
  ({ store, flockId } = await renderApp({
    async seedStore(store, flockId) {
      const hazel = await executeOrThrow(store, addBird, { flockId, name: 'Hazel' });
      await executeOrThrow(store, addBird, { flockId, name: 'Rex', status: 'rooster' });
      await executeOrThrow(store, addCreditedEgg, { flockId, date: TODAY, birdId: hazel.id });
    },
  }));
});

test('a rooster has no chip', () => {
  expect(screen.queryByText('Rex')).toBeNull();
});

test('a chip offers to add an egg when none is uncredited', async () => {
  await pressButton('Hazel, 1 egg');
  await pressButton('Add one for Hazel');
  expect(screen.getByLabelText('Hazel, 2 eggs')).toBeOnTheScreen();
  expect(getTotalField()).toHaveDisplayValue('2');
});

test.each(['longPress', 'accessibilityAction'])(
  '%s on a chip removes a credit',
  async (eventName) => {
    await act(async () => fireEvent(screen.getByLabelText('Hazel, 1 egg'), eventName));
    expect(screen.getByText('uncredited: 1')).toBeOnTheScreen();
  },
);

test('a typed total is stored without leaving the field', async () => {
  await typeTotal('12');
  expect(store.getDay('eggDays', flockId, TODAY).total).toBe(12);
});

test('a total below the credited sum asks to remove a credit first', async () => {
  await typeTotal('0');
  expect(screen.getByText(/remove a credit first. The total is still 1/)).toBeOnTheScreen();
});

test.each([
  ['a total above the limit', ['2', '20', '200', '2000', '20000']],
  ['a fraction', ['2', '2.', '2.5']],
  ['a blank field', ['2', '25', '2', '']],
])('%s reverts the keystrokes that led to it', async (_description, texts) => {
  await typeKeystrokes(texts);
  expect(store.getDay('eggDays', flockId, TODAY).total).toBe(1);
});

test('a refused total leaves a day without an entry', async () => {
  await pressButton('Previous day');
  await typeKeystrokes(['2', '2.', '2.5']);
  expect(store.getDay('eggDays', flockId, '2026-03-09')).toBeUndefined();
});

test('a refused total keeps the total of an earlier edit', async () => {
  await typeTotal('12');
  await act(async () => fireEvent(getTotalField(), 'blur'));
  await typeKeystrokes(['12.', '12.5']);
  expect(store.getDay('eggDays', flockId, TODAY).total).toBe(12);
});

test('Today advances to the next day on return from the background', async () => {
  jest.setSystemTime(new Date('2026-03-11T07:00'));
  await enterForeground();
  expect(getTotalField()).toHaveDisplayValue('0');
});

test('pressing the selected Today tab returns from a past day', async () => {
  await pressButton('Previous day');
  await pressButton('Today');
  expect(getTotalField()).toHaveDisplayValue('1');
});

test('the date picker ends at today', async () => {
  expect(await openNativePicker('Choose a day')).toMatchObject({
    mode: 'date',
    maximumDate: new Date(`${TODAY}T23:59`),
  });
});

test('the date picker selects a past day', async () => {
  await pickInstant('Choose a day', '2026-03-09T12:00');
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

describe('a return from the background in a new time zone', () => {
  beforeEach(async () => {
    jest.mocked(reloadAppAsync).mockClear();
    jest.spyOn(store, 'close');
    const getCalendars = jest
      .spyOn(jest.requireMock('expo-localization'), 'getCalendars')
      .mockReturnValue([{ timeZone: 'Australia/Sydney' }]);
    await enterForeground();
    getCalendars.mockRestore();
  });

  test('reloads the app', () => {
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('closes the database', () => {
    expect(store.close).toHaveBeenCalledTimes(1);
  });
});
