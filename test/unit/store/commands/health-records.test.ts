import { getArrivalDate } from '@/domain/birds';
import { listActiveWithdrawals } from '@/domain/withdrawal';
import { addBird, deleteBird } from '@/store/commands/birds';
import { saveHealthEvent } from '@/store/commands/health-events';
import { deleteVaccination, saveVaccination } from '@/store/commands/vaccinations';

import { createEvent, createVaccination } from '../../../support/care-records';
import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore, readDataset } from '../../../support/store';

beforeEach(() => setClock('2026-06-10T10:00'));

async function openStoreWithHen() {
  const { store, flockId } = await openInitializedStore();
  const { id } = await executeOrThrow(store, addBird, {
    flockId,
    name: 'Maple',
    arrivalDate: '2026-06-08',
  });
  return {
    store,
    birdId: id,
    event: createEvent({ birdIds: [id] }),
    vaccination: createVaccination({ birdIds: [id] }),
  };
}

describe('saveHealthEvent', () => {
  test.each([
    ['birdIds', { birdIds: [] }],
    ['date', { date: '2026-06-11' }],
    ['conditionName', { condition: 'other' as const, conditionName: ' ' }],
    ['lastDoseDate', { lastDoseDate: '2026-05-31' }],
    ['withdrawalDays', { withdrawalDays: -1 }],
    ['withdrawalDays', { withdrawalDays: 1.5 }],
    ['withdrawalDays', { withdrawalDays: NaN }],
  ])('refuses an invalid %s: %j', async (field, fields) => {
    const { store, event } = await openStoreWithHen();
    const result = await store.execute(saveHealthEvent, { ...event, ...fields });
    expect(result).toMatchObject({ ok: false, refusal: { field } });
    expect(store.listRecords('healthEvents')).toEqual([]);
  });

  test('accepts empty birdIds when the flock has no birds', async () => {
    const { store } = await openInitializedStore();
    expect(await store.execute(saveHealthEvent, createEvent({ birdIds: [] }))).toMatchObject({
      ok: true,
    });
  });

  test('backdates the arrival of a bird treated on an earlier day', async () => {
    const { store, birdId, event } = await openStoreWithHen();
    await executeOrThrow(store, saveHealthEvent, event);
    expect(getArrivalDate(store.getRecord('birds', birdId))).toBe('2026-06-01');
  });

  test('clears lastDoseDate while the treatment continues', async () => {
    const { store, event } = await openStoreWithHen();
    const input = { ...event, isStillTreating: true, lastDoseDate: '2026-05-01' };
    expect(await executeOrThrow(store, saveHealthEvent, input)).toMatchObject({
      lastDoseDate: null,
    });
  });

  test('clears conditionName for a listed condition', async () => {
    const { store, event } = await openStoreWithHen();
    const input = { ...event, conditionName: 'Soft shells' };
    expect(await executeOrThrow(store, saveHealthEvent, input)).toMatchObject({
      conditionName: null,
    });
  });
});

test('a withdrawal continues after its only bird is deleted', async () => {
  const { store, birdId, event } = await openStoreWithHen();
  await executeOrThrow(store, saveHealthEvent, { ...event, withdrawalDays: 14 });
  await executeOrThrow(store, deleteBird, birdId);
  expect(listActiveWithdrawals(readDataset(store), '2026-06-10')).toMatchObject([
    { bird: null, end: '2026-06-15' },
  ]);
});

describe('saveVaccination', () => {
  test.each([
    ['birdIds', { birdIds: [] }],
    ['vaccineName', { vaccine: 'other' as const }],
    ['nextDoseDate', { nextDoseDate: '2026-04-30' }],
  ])('refuses an invalid %s', async (field, fields) => {
    const { store, vaccination } = await openStoreWithHen();
    const result = await store.execute(saveVaccination, { ...vaccination, ...fields });
    expect(result).toMatchObject({ ok: false, refusal: { field } });
  });

  test.each([
    { birdIds: ['unknown'] },
    { chickBatchIds: ['unknown'] },
    { previousDoseId: 'unknown' },
  ])('refuses the dangling reference %j', async (fields) => {
    const { store, vaccination } = await openStoreWithHen();
    const result = await store.execute(saveVaccination, { ...vaccination, ...fields });
    expect(result).toMatchObject({ ok: false, refusal: { code: 'notFound' } });
  });

  test('backdates the arrival of a bird vaccinated on an earlier day', async () => {
    const { store, birdId, vaccination } = await openStoreWithHen();
    await executeOrThrow(store, saveVaccination, vaccination);
    expect(getArrivalDate(store.getRecord('birds', birdId))).toBe('2026-05-01');
  });
});

test('deleteVaccination links the following dose to the preceding one', async () => {
  const { store, vaccination } = await openStoreWithHen();
  await executeOrThrow(store, saveVaccination, vaccination);
  await executeOrThrow(store, saveVaccination, {
    ...vaccination,
    id: 'second',
    previousDoseId: 'first',
  });
  await executeOrThrow(store, saveVaccination, {
    ...vaccination,
    id: 'third',
    previousDoseId: 'second',
  });
  await executeOrThrow(store, deleteVaccination, 'second');
  expect(store.getRecord('vaccinations', 'third').previousDoseId).toBe('first');
});
