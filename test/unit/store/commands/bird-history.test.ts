import {
  deleteHistoryEntry,
  setHistoryEntryDate,
  updateArrival,
} from '@/store/commands/bird-history';
import { addBird, updateBird } from '@/store/commands/birds';
import { addCreditedEgg } from '@/store/commands/eggs';
import { deleteFlock } from '@/store/commands/flock-removal';
import { addFlock } from '@/store/commands/flocks';
import type { FlockStore } from '@/store/open-store';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

const DATE_REFUSAL = { refusal: { code: 'invalidInput', field: 'date' } };

let store: FlockStore;
let gardenId: string;
let orchardId: string;
let birdId: string;

beforeEach(async () => {
  setClock('2026-06-10T10:00');
  ({ store, flockId: gardenId } = await openInitializedStore());
  orchardId = (await executeOrThrow(store, addFlock, 'Orchard')).id;
  const hazel = { flockId: gardenId, name: 'Hazel', hatchDate: '2025-09-01' };
  birdId = (await executeOrThrow(store, addBird, { ...hazel, arrivalDate: '2026-03-01' })).id;
});

const getBird = () => store.getRecord('birds', birdId);
const getEntryKey = (index: number) => ({ birdId, entry: getBird().history[index] });
const listStatuses = () => getBird().history.map(({ date, status }) => `${date} ${status}`);
const changeBird = (update: Omit<Parameters<typeof updateBird>[1], 'id'>) =>
  store.execute(updateBird, { id: birdId, ...update });

describe('recording a change', () => {
  test('a status change is dated today by default', async () => {
    await changeBird({ status: 'broody' });
    expect(listStatuses()).toEqual(['2026-03-01 laying', '2026-06-10 broody']);
  });

  test('a second status on the same date replaces the first', async () => {
    await changeBird({ status: 'sold' });
    await changeBird({ status: 'moulting' });
    expect(listStatuses()).toEqual(['2026-03-01 laying', '2026-06-10 moulting']);
  });

  test('reverting a status on the same date leaves no entry', async () => {
    await changeBird({ status: 'sold' });
    await changeBird({ status: 'laying' });
    expect(listStatuses()).toEqual(['2026-03-01 laying']);
  });

  test('a status dated before a move carries through the move', async () => {
    await changeBird({ flockId: orchardId, date: '2026-06-05' });
    await changeBird({ status: 'broody', date: '2026-06-01' });
    expect(getBird().history.slice(1)).toEqual([
      { date: '2026-06-01', status: 'broody', flockId: gardenId },
      { date: '2026-06-05', status: 'broody', flockId: orchardId },
    ]);
  });

  test('a change dated before the arrival moves the arrival back', async () => {
    await changeBird({ status: 'broody', date: '2026-02-20' });
    expect(listStatuses()).toEqual(['2026-02-20 laying', '2026-02-20 broody']);
  });

  test('a status dated before the previous status change is refused', async () => {
    await changeBird({ status: 'broody', date: '2026-05-01' });
    expect(await changeBird({ status: 'sold', date: '2026-04-30' })).toMatchObject(DATE_REFUSAL);
  });

  test.each(['2025-08-31', '2026-06-11'])(
    'a change on %s, before the hatch date or after today, is refused',
    async (date) => {
      expect(await changeBird({ status: 'sold', date })).toMatchObject({ ok: false });
    },
  );

  test('credits stay in the flock that a bird leaves', async () => {
    await executeOrThrow(store, addCreditedEgg, { flockId: gardenId, date: '2026-06-09', birdId });
    await changeBird({ flockId: orchardId });
    expect(store.listDays('eggDays')).toMatchObject([
      { flockId: gardenId, credits: { [birdId]: 1 } },
    ]);
  });
});

describe('editing an entry', () => {
  beforeEach(async () => {
    await changeBird({ status: 'broody', date: '2026-04-01' });
    await changeBird({ status: 'laying', date: '2026-04-25' });
  });

  test('its date can move between the adjacent entries', async () => {
    await executeOrThrow(store, setHistoryEntryDate, { ...getEntryKey(1), date: '2026-03-28' });
    expect(listStatuses()).toEqual(['2026-03-01 laying', '2026-03-28 broody', '2026-04-25 laying']);
  });

  test.each(['2026-02-28', '2026-04-26'])(
    '%s, past an adjacent entry, is refused',
    async (date) => {
      const result = await store.execute(setHistoryEntryDate, { ...getEntryKey(1), date });
      expect(result).toMatchObject(DATE_REFUSAL);
    },
  );

  test('it is found after another edit changed its index', async () => {
    const entryKey = getEntryKey(2);
    await executeOrThrow(store, updateArrival, { birdId, status: 'broody' });
    await executeOrThrow(store, setHistoryEntryDate, { ...entryKey, date: '2026-05-01' });
    expect(listStatuses()).toEqual(['2026-03-01 broody', '2026-05-01 laying']);
  });

  test('deleting the last entry restores the previous status', async () => {
    await executeOrThrow(store, deleteHistoryEntry, getEntryKey(2));
    expect(getBird().status).toBe('broody');
  });

  test('deleting a status also deletes the return from it', async () => {
    await executeOrThrow(store, deleteHistoryEntry, getEntryKey(1));
    expect(listStatuses()).toEqual(['2026-03-01 laying']);
  });

  test('the arrival cannot be deleted', async () => {
    expect(await store.execute(deleteHistoryEntry, getEntryKey(0))).toMatchObject({ ok: false });
  });
});

describe('deleting a move', () => {
  beforeEach(async () => {
    await changeBird({ flockId: orchardId, date: '2026-04-01' });
    await changeBird({ status: 'moulting', date: '2026-05-01' });
  });

  test('the bird returns to the previous flock with its later status', async () => {
    await executeOrThrow(store, deleteHistoryEntry, getEntryKey(1));
    expect(getBird()).toMatchObject({ flockId: gardenId, status: 'moulting' });
  });

  test('it is refused when the previous flock has been deleted', async () => {
    await executeOrThrow(store, deleteFlock, gardenId);
    const result = await store.execute(deleteHistoryEntry, getEntryKey(1));
    expect(result).toMatchObject({ refusal: { code: 'notFound' } });
  });
});

describe('the arrival', () => {
  test('its date can be set to null', async () => {
    await executeOrThrow(store, updateArrival, { birdId, date: null });
    expect(getBird().history[0].date).toBeNull();
  });

  test.each([
    ['2026-03-05', true],
    ['2026-03-06', false],
  ])('with a credit on 2026-03-05, moving it to %s succeeds: %s', async (date, ok) => {
    await executeOrThrow(store, addCreditedEgg, { flockId: gardenId, date: '2026-03-05', birdId });
    expect(await store.execute(updateArrival, { birdId, date })).toMatchObject({ ok });
  });

  test('a date before the hatch date is refused', async () => {
    const result = await store.execute(updateArrival, { birdId, date: '2025-08-31' });
    expect(result).toMatchObject(DATE_REFUSAL);
  });

  test('a later hatch date is refused', async () => {
    const result = await changeBird({ hatchDate: '2026-03-02' });
    expect(result).toMatchObject({ refusal: { field: 'hatchDate' } });
  });
});
