import { createJob } from '@/domain/job';
import { clearDay, setDayTotal } from '@/store/commands/eggs';
import { addFlock } from '@/store/commands/flocks';
import { setPremium } from '@/store/commands/settings';
import { readDatasetInSteps, watchDataset } from '@/store/read-dataset';

import { executeOrThrow, openInitializedStore } from '../../support/store';

const MARCH_AND_APRIL = { range: { start: '2024-03-10', end: '2024-04-20' } };

/** Opens a store with 3 eggs on 15 March and 5 on 15 May. */
async function openStoreWithEggs() {
  const { store, flockId } = await openInitializedStore();
  const setTotal = (date: string, total: number) =>
    executeOrThrow(store, setDayTotal, { flockId, date, total });
  const listTotals = () => store.listDays('eggDays', MARCH_AND_APRIL).map((day) => day.total);
  await setTotal('2024-03-15', 3);
  await setTotal('2024-05-15', 5);
  return { store, flockId, setTotal, listTotals };
}

describe('a cached day query', () => {
  test('keeps its identity after an update in another month', async () => {
    const { store, setTotal } = await openStoreWithEggs();
    const days = store.listDays('eggDays', MARCH_AND_APRIL);
    await setTotal('2024-05-15', 6);
    expect(store.listDays('eggDays', MARCH_AND_APRIL)).toBe(days);
  });

  test.each([
    ['an updated day', '2024-03-15', [7]],
    ['a new day of a stored month', '2024-03-16', [3, 7]],
    ['the first day of a new month', '2024-04-20', [3, 7]],
  ])('includes %s', async (_name, date, expectedTotals) => {
    const { setTotal, listTotals } = await openStoreWithEggs();
    listTotals();
    await setTotal(date, 7);
    expect(listTotals()).toEqual(expectedTotals);
  });

  test('excludes a deleted month', async () => {
    const { store, flockId, listTotals } = await openStoreWithEggs();
    listTotals();
    await executeOrThrow(store, clearDay, { flockId, date: '2024-03-15' });
    expect(listTotals()).toEqual([]);
  });
});

describe('readDatasetInSteps', () => {
  test('orders the days of several flocks by date', async () => {
    const { store } = await openStoreWithEggs();
    const { id: flockId } = await executeOrThrow(store, addFlock, 'Orchard');
    await executeOrThrow(store, setDayTotal, { flockId, date: '2024-03-01', total: 1 });
    const { eggDays } = await readDatasetInSteps(store, createJob());
    expect(eggDays.map((day) => day.total)).toEqual([1, 3, 5]);
  });

  test('returns days that the store does not retain', async () => {
    const { store } = await openStoreWithEggs();
    const { eggDays } = await readDatasetInSteps(store, createJob());
    expect(eggDays[0]).not.toBe(store.listDays('eggDays')[0]);
  });
});

describe('watchDataset', () => {
  test('reports an updated day', async () => {
    const { store, setTotal } = await openStoreWithEggs();
    const hasDatasetChanged = watchDataset(store);
    await setTotal('2024-03-15', 4);
    expect(hasDatasetChanged()).toBe(true);
  });

  test('ignores device state', async () => {
    const { store } = await openStoreWithEggs();
    const hasDatasetChanged = watchDataset(store);
    await executeOrThrow(store, setPremium, true);
    expect(hasDatasetChanged()).toBe(false);
  });
});
