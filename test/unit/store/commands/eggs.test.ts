import { addBird, deleteBird } from '@/store/commands/birds';
import {
  addCreditedEgg,
  clearDay,
  creditEgg,
  logEgg,
  removeCredit,
  setDayTotal,
  undoLoggedEgg,
} from '@/store/commands/eggs';
import { addFlock } from '@/store/commands/flocks';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

const TODAY = '2026-03-10';

let store;
let flockId;
let creditKey;

const executeCommand = (command, input?) => executeOrThrow(store, command, input);
const getDay = (date = TODAY) => store.getDay('eggDays', flockId, date);

beforeEach(async () => {
  setClock(`${TODAY}T20:25`);
  ({ store, flockId } = await openInitializedStore());
  const hazel = await executeCommand(addBird, { flockId, name: 'Hazel', arrivalDate: TODAY });
  creditKey = { flockId, date: TODAY, birdId: hazel.id };
});

test('an egg logged after midnight UTC belongs to the local day', async () => {
  expect(await executeCommand(logEgg)).toEqual({
    flockId,
    date: TODAY,
    total: 1,
    isNewEntry: true,
  });
});

test('the total changes in memory before the save completes', async () => {
  const pendingResult = executeCommand(logEgg);
  expect(getDay().total).toBe(1);
  await pendingResult;
});

test('undoing the first egg of a day leaves no entry', async () => {
  await executeCommand(undoLoggedEgg, await executeCommand(logEgg));
  expect(getDay()).toBeUndefined();
});

test('undoing an egg on a day logged as 0 keeps the 0', async () => {
  await executeCommand(setDayTotal, { flockId, date: TODAY, total: 0 });
  await executeCommand(undoLoggedEgg, await executeCommand(logEgg));
  expect(getDay().total).toBe(0);
});

test('undo after midnight and a flock switch changes the original day and flock', async () => {
  await executeCommand(logEgg);
  const egg = await executeCommand(logEgg);
  setClock('2026-03-11T00:00:02');
  await executeCommand(addFlock, 'Orchard');
  await executeCommand(undoLoggedEgg, egg);
  expect(store.listDays('eggDays')).toMatchObject([{ flockId, date: TODAY, total: 1 }]);
});

test('undo refuses to remove a credited egg', async () => {
  const egg = await executeCommand(logEgg);
  await executeCommand(creditEgg, creditKey);
  await expect(executeCommand(undoLoggedEgg, egg)).rejects.toMatchObject({
    code: 'totalBelowCredits',
  });
});

test('a credit is refused when no uncredited egg is left', async () => {
  await expect(executeCommand(creditEgg, creditKey)).rejects.toMatchObject({
    code: 'noUncreditedEgg',
  });
});

test('a refused command rolls back its earlier writes', async () => {
  await store.execute(creditEgg, { ...creditKey, date: '2026-03-01' });
  expect(store.listRecords('birds')[0].history[0].date).toBe(TODAY);
});

test('a credit before the arrival date moves the arrival back', async () => {
  await executeCommand(addCreditedEgg, { ...creditKey, date: '2026-03-01' });
  expect(store.listRecords('birds')[0].history[0].date).toBe('2026-03-01');
});

test('removing a credit keeps the total', async () => {
  await executeCommand(addCreditedEgg, creditKey);
  await executeCommand(removeCredit, creditKey);
  expect([getDay().total, getDay().credits]).toEqual([1, {}]);
});

test('deleting a bird removes its credits and keeps the total', async () => {
  await executeCommand(addCreditedEgg, creditKey);
  await executeCommand(deleteBird, creditKey.birdId);
  expect([getDay().total, getDay().credits]).toEqual([1, {}]);
});

test('a day with credits cannot be cleared', async () => {
  await executeCommand(addCreditedEgg, creditKey);
  await expect(executeCommand(clearDay, creditKey)).rejects.toMatchObject({
    code: 'totalBelowCredits',
  });
});

test.each([
  ['2026-03-11', 1, 'This date is in the future.'],
  ['1989-12-31', 1, 'Choose a date from 1990 on.'],
  ['2026-02-30', 1, 'This is not a real date.'],
  [TODAY, -1, 'Enter 0 or more.'],
  [TODAY, 2.5, 'Enter a whole number.'],
  [TODAY, 10_000, 'A day can hold at most 9,999 eggs.'],
])('setDayTotal refuses date %s with total %d', async (date, total, expectedMessage) => {
  await expect(executeCommand(setDayTotal, { flockId, date, total })).rejects.toThrow(
    expectedMessage,
  );
});
