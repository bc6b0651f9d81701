import { addBird } from '@/store/commands/birds';
import { creditEgg, setDayTotal } from '@/store/commands/eggs';
import {
  clearNoEggs,
  markNoEggs,
  previewSpread,
  saveAwayPeriod,
  spreadCollection,
  undoSpread,
} from '@/store/commands/missed-days';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

let store;
let flockId;

const executeCommand = (command, input) => executeOrThrow(store, command, { flockId, ...input });
const getTotals = () =>
  Object.fromEntries(store.listDays('eggDays').map((day) => [day.date, day.total]));

async function creditEggs(date, count) {
  const bird = await executeCommand(addBird, { name: 'Hazel' });
  for (let index = 0; index < count; index++)
    await executeCommand(creditEgg, { date, birdId: bird.id });
}

beforeEach(async () => {
  setClock('2026-06-10T09:00');
  ({ store, flockId } = await openInitializedStore());
  await executeCommand(setDayTotal, { date: '2026-02-26', total: 2 });
  await executeCommand(setDayTotal, { date: '2026-03-02', total: 10 });
});

test('10 eggs after 3 missed days spread as 2, 2, 3 and 3', async () => {
  await executeCommand(spreadCollection, { date: '2026-03-02' });
  expect(getTotals()).toEqual({
    '2026-02-26': 2,
    '2026-02-27': 2,
    '2026-02-28': 2,
    '2026-03-01': 3,
    '2026-03-02': 3,
  });
});

test('every day of a spread is marked with the collection date', async () => {
  await executeCommand(spreadCollection, { date: '2026-03-02' });
  expect(store.listDays('eggDays').map((day) => day.spreadFrom)).toEqual([
    null,
    ...Array(4).fill('2026-03-02'),
  ]);
});

test('credited eggs stay on the collection day', async () => {
  await creditEggs('2026-03-02', 8);
  await executeCommand(spreadCollection, { date: '2026-03-02' });
  expect(Object.values(getTotals())).toEqual([2, 0, 1, 1, 8]);
});

test('undoing a spread restores the original entries', async () => {
  const originalDays = store.listDays('eggDays');
  await executeCommand(spreadCollection, { date: '2026-03-02' });
  await executeCommand(undoSpread, { date: '2026-03-02' });
  expect(store.listDays('eggDays')).toEqual(originalDays);
});

test('undoing a spread leaves an egg that was credited since on its day', async () => {
  await executeCommand(spreadCollection, { date: '2026-03-02' });
  await creditEggs('2026-02-28', 1);
  await executeCommand(undoSpread, { date: '2026-03-02' });
  expect(getTotals()).toEqual({ '2026-02-26': 2, '2026-02-28': 1, '2026-03-02': 9 });
});

test('a spread stops at days marked away', async () => {
  await executeCommand(saveAwayPeriod, { id: 'away', start: '2026-02-27', end: '2026-02-28' });
  await executeCommand(spreadCollection, { date: '2026-03-02' });
  expect(getTotals()).toEqual({ '2026-02-26': 2, '2026-03-01': 5, '2026-03-02': 5 });
});

test.each([
  ['the first entry', '2026-01-10', 9],
  ['a day without a gap before it', '2026-03-03', 9],
  ['a single egg', '2026-03-05', 1],
  ['a collection after 31 missed days', '2026-04-03', 90],
])('%s cannot be spread', async (_name, date, total) => {
  await executeCommand(setDayTotal, { date, total });
  expect(previewSpread(store, { flockId, date })).toEqual([]);
});

test('markNoEggs fills only the days without an entry', async () => {
  await executeCommand(markNoEggs, { start: '2026-03-01', end: '2026-03-03' });
  expect(getTotals()).toEqual({
    '2026-02-26': 2,
    '2026-03-01': 0,
    '2026-03-02': 10,
    '2026-03-03': 0,
  });
});

test('markNoEggs refuses a range that ends in the future', async () => {
  await expect(
    executeCommand(markNoEggs, { start: '2026-06-09', end: '2026-06-11' }),
  ).rejects.toMatchObject({ field: 'end' });
});

test('clearNoEggs removes only totals of 0', async () => {
  await executeCommand(markNoEggs, { start: '2026-02-01', end: '2026-03-31' });
  await executeCommand(clearNoEggs, { start: '2026-02-01', end: '2026-03-31' });
  expect(getTotals()).toEqual({ '2026-02-26': 2, '2026-03-02': 10 });
});
