import { deleteWeatherDay, saveManualWeather } from '@/store/commands/weather';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

let store;
let day;

beforeEach(async () => {
  setClock('2026-03-10T09:00');
  const initialized = await openInitializedStore();
  store = initialized.store;
  day = { flockId: initialized.flockId, date: '2019-01-31', highC: 0, lowC: -6, conditions: '' };
});

test('weather can be entered for any past day', async () => {
  await executeOrThrow(store, saveManualWeather, day);
  expect(store.listDays('weatherDays')).toEqual([{ ...day, source: 'manual' }]);
});

test.each([
  [{ lowC: 1 }, { field: 'lowC', message: 'The low can’t be above the high.' }],
  [{ highC: 75 }, { field: 'highC' }],
  [{ date: '2026-03-11' }, { field: 'date' }],
  [{ flockId: 'deleted' }, { code: 'notFound' }],
])('an entry with %j is refused', async (changes, expectedRefusal) => {
  const { refusal } = await store.execute(saveManualWeather, { ...day, ...changes });
  expect(refusal).toMatchObject(expectedRefusal);
});

test('deleting a day keeps the other days of its month', async () => {
  await executeOrThrow(store, saveManualWeather, day);
  await executeOrThrow(store, saveManualWeather, { ...day, date: '2019-01-30' });
  await executeOrThrow(store, deleteWeatherDay, day);
  expect(store.listDays('weatherDays')).toMatchObject([{ date: '2019-01-30' }]);
});
