import { RECORD_TABLES } from '@/domain/dataset';
import { countBirdEggs, countEggs } from '@/domain/eggs';
import type { WeatherDay } from '@/domain/schemas/weather-day';
import { addBird, updateBird } from '@/store/commands/birds';
import { replaceDataset } from '@/store/commands/dataset';
import { addCreditedEgg, setDayTotal } from '@/store/commands/eggs';
import { deleteFlock, mergeFlocks } from '@/store/commands/flock-removal';
import { addFlock } from '@/store/commands/flocks';
import { saveAwayPeriod, spreadCollection } from '@/store/commands/missed-days';
import type { FlockStore } from '@/store/open-store';

import { DATASET_SIZES, generateDataset } from '../../../../dev/sample/generate-dataset';
import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore, readDataset } from '../../../support/store';

const TODAY = '2026-06-10';

let store: FlockStore;
let sourceId: string;
let targetId: string;

const mergeIntoTarget = () => executeOrThrow(store, mergeFlocks, { sourceId, targetId });
const setTotal = (flockId: string, date: string, total: number) =>
  executeOrThrow(store, setDayTotal, { flockId, date, total });

beforeEach(async () => {
  setClock(`${TODAY}T10:00`);
  ({ store, flockId: targetId } = await openInitializedStore());
  sourceId = (await executeOrThrow(store, addFlock, 'Orchard')).id;
});

describe('merging', () => {
  test('totals and credits of the same date are summed', async () => {
    const { id: birdId } = await executeOrThrow(store, addBird, { flockId: sourceId, name: 'Dot' });
    for (const flockId of [sourceId, targetId]) {
      await executeOrThrow(store, addCreditedEgg, { flockId, date: TODAY, birdId });
    }
    await setTotal(sourceId, TODAY, 4);
    await mergeIntoTarget();
    expect(store.listDays('eggDays')).toEqual([
      { flockId: targetId, date: TODAY, total: 5, credits: { [birdId]: 2 }, spreadFrom: null },
    ]);
  });

  test('a sum above the daily limit is refused with nothing changed', async () => {
    await setTotal(sourceId, TODAY, 9_999);
    await setTotal(targetId, TODAY, 1);
    const originalDataset = readDataset(store);
    await expect(mergeIntoTarget()).rejects.toThrow(TODAY);
    expect(readDataset(store)).toEqual(originalDataset);
  });

  test('a flock cannot be merged into itself', async () => {
    const result = await store.execute(mergeFlocks, { sourceId, targetId: sourceId });
    expect(result).toMatchObject({ refusal: { code: 'invalidInput' } });
  });

  test.each([
    ['manual', 'auto', 'source'],
    ['auto', 'manual', 'target'],
    ['manual', 'manual', 'target'],
  ])('%s weather into %s weather keeps the %s entry', async (sourceKind, targetKind, expected) => {
    const weather = { date: TODAY, highC: 20, lowC: 10 };
    const days = [
      { ...weather, flockId: sourceId, conditions: 'source', source: sourceKind },
      { ...weather, flockId: targetId, conditions: 'target', source: targetKind },
    ] as WeatherDay[];
    await executeOrThrow(store, (transaction) => transaction.putDays('weatherDays', days));
    await mergeIntoTarget();
    expect(store.listDays('weatherDays')).toMatchObject([
      { flockId: targetId, conditions: expected },
    ]);
  });

  test('a move between the two flocks is removed from the history', async () => {
    const { id } = await executeOrThrow(store, addBird, { flockId: targetId, name: 'Dot' });
    await executeOrThrow(store, updateBird, { id, flockId: sourceId });
    await mergeIntoTarget();
    expect(store.getRecord('birds', id).history).toEqual([
      { date: null, status: 'laying', flockId: targetId },
    ]);
  });

  test('an away period that both flocks have is kept once', async () => {
    const range = { start: '2026-06-01', end: '2026-06-05' };
    await executeOrThrow(store, saveAwayPeriod, { ...range, id: 'first', flockId: targetId });
    await executeOrThrow(store, saveAwayPeriod, { ...range, id: 'second', flockId: sourceId });
    await mergeIntoTarget();
    expect(store.listRecords('awayPeriods')).toHaveLength(1);
  });

  test('the target becomes active in place of the source', async () => {
    targetId = sourceId;
    sourceId = (await executeOrThrow(store, addFlock, 'Paddock')).id;
    await mergeIntoTarget();
    expect(store.getSettings().activeFlockId).toBe(targetId);
  });

  test.each([
    ['2026-06-08', [null, TODAY, TODAY]],
    ['2026-06-09', [null, null, null]],
  ])('with target eggs on %s, the spread markers are %j', async (targetDate, expectedMarkers) => {
    await setTotal(sourceId, '2026-06-08', 3);
    await setTotal(sourceId, TODAY, 6);
    await executeOrThrow(store, spreadCollection, { flockId: sourceId, date: TODAY });
    await setTotal(targetId, targetDate, 2);
    await mergeIntoTarget();
    expect(store.listDays('eggDays').map((day) => day.spreadFrom)).toEqual(expectedMarkers);
  });
});

describe('deleting', () => {
  test('a deleted bird’s eggs in another flock become uncredited', async () => {
    const { id: birdId } = await executeOrThrow(store, addBird, { flockId: targetId, name: 'Dot' });
    await executeOrThrow(store, addCreditedEgg, { flockId: targetId, date: TODAY, birdId });
    await executeOrThrow(store, updateBird, { id: birdId, flockId: sourceId });
    await executeOrThrow(store, deleteFlock, sourceId);
    const { total, credits } = store.getDay('eggDays', targetId, TODAY);
    expect({ total, credits }).toEqual({ total: 1, credits: {} });
  });

  test('a bird that moved out keeps its history, with a null flock', async () => {
    const { id } = await executeOrThrow(store, addBird, { flockId: sourceId, name: 'Dot' });
    await executeOrThrow(store, updateBird, { id, flockId: targetId });
    await executeOrThrow(store, deleteFlock, sourceId);
    const { history } = store.getRecord('birds', id);
    expect(history.map((entry) => entry.flockId)).toEqual([null, targetId]);
  });

  test('another flock becomes active', async () => {
    await executeOrThrow(store, deleteFlock, sourceId);
    expect(store.getSettings().activeFlockId).toBe(targetId);
  });

  test('no flock is active after the last is deleted', async () => {
    await executeOrThrow(store, deleteFlock, sourceId);
    await executeOrThrow(store, deleteFlock, targetId);
    expect(store.getSettings().activeFlockId).toBeNull();
  });
});

describe('with the sample flock as the source', () => {
  beforeEach(async () => {
    await executeOrThrow(store, replaceDataset, generateDataset(DATASET_SIZES.sample, TODAY, 1));
    sourceId = store.getSettings().activeFlockId;
    targetId = (await executeOrThrow(store, addFlock, 'Orchard')).id;
  });

  function countContents() {
    const eggDays = store.listDays('eggDays');
    return {
      eggCount: countEggs(eggDays),
      creditCounts: store.listRecords('birds').map((bird) => countBirdEggs(eggDays, bird.id)),
      weatherDayCount: store.listDays('weatherDays').length,
      recordCounts: RECORD_TABLES.filter((table) => table !== 'flocks').map(
        (table) => store.listRecords(table).length,
      ),
    };
  }

  test('a merge keeps every egg, credit and record', async () => {
    const originalCounts = countContents();
    await mergeIntoTarget();
    expect(countContents()).toEqual(originalCounts);
  });

  test('a merge leaves no reference to the source', async () => {
    await mergeIntoTarget();
    expect(JSON.stringify(readDataset(store)).includes(`"${sourceId}"`)).toBe(false);
  });

  test('a deletion leaves no reference to any deleted record', async () => {
    const listIds = () =>
      RECORD_TABLES.flatMap((table) => store.listRecords(table).map(({ id }) => id));
    const originalIds = listIds();
    await executeOrThrow(store, deleteFlock, sourceId);
    const remainingIds = listIds();
    const json = JSON.stringify(readDataset(store));
    const danglingIds = originalIds.filter(
      (id) => !remainingIds.includes(id) && json.includes(`"${id}"`),
    );
    expect(danglingIds).toEqual([]);
  });
});
