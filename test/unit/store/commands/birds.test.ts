import { getDefaultArrivalDate } from '@/domain/birds';
import { deleteHistoryEntry, updateArrival } from '@/store/commands/bird-history';
import { deleteWeight, saveWeight } from '@/store/commands/bird-weights';
import { addBird, deleteBird, updateBird } from '@/store/commands/birds';
import { addCreditedEgg } from '@/store/commands/eggs';
import { addFlock } from '@/store/commands/flocks';
import { putValidRecord } from '@/store/commands/records';
import { setPremium } from '@/store/commands/settings';
import type { FlockStore } from '@/store/open-store';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

const LIMIT_REFUSAL = { refusal: { code: 'birdLimit' } };

let store: FlockStore;
let flockId: string;
let birdId: string;

const addHen = (name: string) => executeOrThrow(store, addBird, { flockId, name });
const getWeights = () => store.getRecord('birds', birdId).weights;

beforeEach(async () => {
  setClock('2026-06-10T10:00');
  ({ store, flockId } = await openInitializedStore());
  birdId = (await addHen('Hazel')).id;
});

test.each([
  ['2026-06-16', null],
  ['2026-06-17', '2026-06-17'],
])('in a flock created on 2026-06-10, the default arrival on %s is %s', (today, expectedDate) => {
  expect(getDefaultArrivalDate(store.getRecord('flocks', flockId), today)).toBe(expectedDate);
});

describe('with five birds in care and Hazel sold', () => {
  beforeEach(async () => {
    await executeOrThrow(store, updateBird, { id: birdId, status: 'sold' });
    for (const name of ['Pepper', 'Maple', 'Dot', 'Clover', 'Olive']) await addHen(name);
  });

  test('a sixth bird is refused in another flock', async () => {
    const orchard = await executeOrThrow(store, addFlock, 'Orchard');
    const result = await store.execute(addBird, { flockId: orchard.id, name: 'Ivy' });
    expect(result).toMatchObject(LIMIT_REFUSAL);
  });

  test('restoring her status is refused', async () => {
    const result = await store.execute(updateBird, { id: birdId, status: 'retired' });
    expect(result).toMatchObject(LIMIT_REFUSAL);
  });

  test('deleting the entry of her sale is refused', async () => {
    const entry = store.getRecord('birds', birdId).history[1];
    expect(await store.execute(deleteHistoryEntry, { birdId, entry })).toMatchObject(LIMIT_REFUSAL);
  });

  test('changing the arrival status of a bird added as deceased is refused', async () => {
    const ivy = await executeOrThrow(store, addBird, { flockId, name: 'Ivy', status: 'deceased' });
    const result = await store.execute(updateArrival, { birdId: ivy.id, status: 'laying' });
    expect(result).toMatchObject(LIMIT_REFUSAL);
  });

  test('a bird over the limit stays editable', async () => {
    await executeOrThrow(store, setPremium, true);
    const { id } = await addHen('Ivy');
    await executeOrThrow(store, setPremium, false);
    const result = await store.execute(updateBird, { id, name: 'Fern', status: 'broody' });
    expect(result).toMatchObject({ value: { name: 'Fern', status: 'broody' } });
  });
});

describe('weights', () => {
  const mayWeight = { date: '2026-05-01', weightKg: 2.5 };
  const aprilWeight = { date: '2026-04-01', weightKg: 2.4 };

  beforeEach(() => executeOrThrow(store, saveWeight, { birdId, ...mayWeight }));

  test('they are stored in date order', async () => {
    await executeOrThrow(store, saveWeight, { birdId, ...aprilWeight });
    expect(getWeights()).toEqual([aprilWeight, mayWeight]);
  });

  test('an edit replaces the original', async () => {
    await executeOrThrow(store, saveWeight, { birdId, ...aprilWeight, replacedDate: '2026-05-01' });
    expect(getWeights()).toEqual([aprilWeight]);
  });

  test('a second weight on one date is refused', async () => {
    const result = await store.execute(saveWeight, { birdId, ...mayWeight, weightKg: 3 });
    expect(result).toMatchObject({ refusal: { field: 'date' } });
  });

  test.each([0, 2_500])('%d kg is refused', async (weightKg) => {
    const result = await store.execute(saveWeight, { birdId, ...aprilWeight, weightKg });
    expect(result).toMatchObject({ refusal: { code: 'invalidInput' } });
  });

  test('a deletion keeps the other weights', async () => {
    await executeOrThrow(store, saveWeight, { birdId, ...aprilWeight });
    await executeOrThrow(store, deleteWeight, { birdId, date: '2026-05-01' });
    expect(getWeights()).toEqual([aprilWeight]);
  });
});

describe('deleting a bird', () => {
  const date = '2026-06-09';

  test('its credits are removed and the day total is unchanged', async () => {
    const pepper = await addHen('Pepper');
    await executeOrThrow(store, addCreditedEgg, { flockId, date, birdId });
    await executeOrThrow(store, addCreditedEgg, { flockId, date, birdId: pepper.id });
    await executeOrThrow(store, deleteBird, birdId);
    const { total, credits } = store.getDay('eggDays', flockId, date);
    expect({ total, credits }).toEqual({ total: 2, credits: { [pepper.id]: 1 } });
  });

  test.each(['healthEvents', 'vaccinations'] as const)(
    '%s remain without its id',
    async (table) => {
      const record = {
        id: 'record',
        date,
        condition: 'lice',
        vaccine: 'mareks',
        birdIds: [birdId],
      };
      await executeOrThrow(store, (transaction) =>
        putValidRecord(transaction, table, record as never),
      );
      await executeOrThrow(store, deleteBird, birdId);
      expect(store.getRecord(table, 'record').birdIds).toEqual([]);
    },
  );

  test('a next dose that was only for it is cancelled', async () => {
    await executeOrThrow(store, (transaction) =>
      putValidRecord(transaction, 'vaccinations', {
        id: 'dose',
        date,
        vaccine: 'mareks',
        birdIds: [birdId],
        nextDoseDate: '2026-07-01',
      }),
    );
    await executeOrThrow(store, deleteBird, birdId);
    expect(store.getRecord('vaccinations', 'dose').nextDoseDate).toBeNull();
  });
});
