import { syncWeather } from '@/features/weather/sync-weather';
import { WeatherError } from '@/services/weather';
import { addFlock } from '@/store/commands/flocks';
import { updateSettings } from '@/store/commands/settings';
import { LAST_WEATHER_FETCH_STATE, saveManualWeather } from '@/store/commands/weather';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

const TODAY = '2026-03-10';
const LAST_FIVE_DATES = ['2026-03-06', '2026-03-07', '2026-03-08', '2026-03-09', TODAY];
const MANUAL_DAY = { date: TODAY, highC: 30, lowC: 20, conditions: 'Hail' };

let store;
let flockId;
let fetchDays;

const executeCommand = (command, input) => executeOrThrow(store, command, input);
const runSync = () => syncWeather(store, { fetchDays });
const getHigh = (id = flockId) => store.getDay('weatherDays', id, TODAY)?.highC;
const getOutcome = () => store.getDeviceState(LAST_WEATHER_FETCH_STATE)?.outcome;
const createDays = (dates, highC) => dates.map((date) => ({ date, highC, lowC: 1 }));

/** Starts a sync, and returns a function that delivers its response and waits for it to finish. */
function startDelayedSync() {
  let resolveFetch;
  fetchDays.mockReturnValueOnce(new Promise((resolve) => (resolveFetch = resolve)));
  const pendingSync = runSync();
  return function finishSync() {
    resolveFetch(createDays(LAST_FIVE_DATES, 15));
    return pendingSync;
  };
}

beforeEach(async () => {
  setClock(`${TODAY}T20:25`);
  ({ store, flockId } = await openInitializedStore());
  await executeCommand(updateSettings, { lat: 52.06, lon: 0 });
  fetchDays = jest.fn(async (_coordinates, dates) => createDays(dates, 7));
});

test('a sync stores today and the four days before', async () => {
  await runSync();
  expect(store.listDays('weatherDays')).toMatchObject(
    LAST_FIVE_DATES.map((date) => ({ flockId, date, highC: 7, source: 'auto' })),
  );
});

test('one fetch serves every flock', async () => {
  const orchard = await executeCommand(addFlock, 'Orchard');
  await runSync();
  expect([getHigh(), getHigh(orchard.id)]).toEqual([7, 7]);
  expect(fetchDays).toHaveBeenCalledTimes(1);
});

test('a flock added after the fetch gets its weather without another fetch', async () => {
  await runSync();
  const orchard = await executeCommand(addFlock, 'Orchard');
  await runSync();
  expect(getHigh(orchard.id)).toBe(7);
  expect(fetchDays).toHaveBeenCalledTimes(1);
});

test('concurrent syncs share one fetch', async () => {
  await Promise.all([runSync(), runSync()]);
  expect(fetchDays).toHaveBeenCalledTimes(1);
});

test('the next day’s fetch replaces automatic entries', async () => {
  await runSync();
  setClock('2026-03-11T00:01');
  fetchDays.mockImplementation(async (_coordinates, dates) => createDays(dates, 9));
  await runSync();
  expect(getHigh()).toBe(9);
});

test('a new location is fetched on the same day', async () => {
  await runSync();
  await executeCommand(updateSettings, { lat: 56.4 });
  await runSync();
  expect(fetchDays.mock.calls.map(([{ lat }]) => lat)).toEqual([52.06, 56.4]);
});

test('a failure stores its reason and no weather', async () => {
  fetchDays.mockRejectedValueOnce(new WeatherError('rateLimited'));
  await runSync();
  expect([getOutcome(), getHigh()]).toEqual(['rateLimited', undefined]);
});

test('a failure does not count as the day’s fetch', async () => {
  fetchDays.mockRejectedValueOnce(new WeatherError('offline'));
  await runSync();
  await runSync();
  expect([getOutcome(), getHigh()]).toEqual(['success', 7]);
});

test('a retry starts even while the failure is still being saved', async () => {
  fetchDays.mockRejectedValueOnce(new WeatherError('offline'));
  const failureInMemory = new Promise((resolve) => store.subscribe(resolve));
  await Promise.all([runSync(), failureInMemory.then(runSync)]);
  expect(getOutcome()).toBe('success');
});

test('one impossible temperature rejects the whole response', async () => {
  fetchDays.mockResolvedValue([...createDays([TODAY], 7), ...createDays(['2026-03-09'], 280)]);
  await runSync();
  expect([getOutcome(), getHigh()]).toEqual(['invalidResponse', undefined]);
});

test('a manual entry is kept while other flocks get automatic weather', async () => {
  const orchard = await executeCommand(addFlock, 'Orchard');
  await executeCommand(saveManualWeather, { ...MANUAL_DAY, flockId });
  await runSync();
  expect([getHigh(), getHigh(orchard.id)]).toEqual([30, 7]);
});

test('a date with a manual entry in every flock is not requested', async () => {
  await executeCommand(saveManualWeather, { ...MANUAL_DAY, flockId });
  await runSync();
  expect(fetchDays.mock.lastCall[1]).toEqual(LAST_FIVE_DATES.slice(0, 4));
});

test('a manual entry saved during a fetch is kept', async () => {
  const finishSync = startDelayedSync();
  await executeCommand(saveManualWeather, { ...MANUAL_DAY, flockId });
  await finishSync();
  expect(getHigh()).toBe(30);
});

test('a late response for the previous location is dropped', async () => {
  const finishSync = startDelayedSync();
  await executeCommand(updateSettings, { lat: 56.4 });
  await runSync();
  await finishSync();
  expect(getHigh()).toBe(7);
});

test('a response that arrives after weather is disabled is dropped', async () => {
  const finishSync = startDelayedSync();
  await executeCommand(updateSettings, { isWeatherEnabled: false });
  await finishSync();
  expect(store.listDays('weatherDays')).toEqual([]);
});

test('disabling weather aborts the pending fetch', async () => {
  startDelayedSync();
  await executeCommand(updateSettings, { isWeatherEnabled: false });
  await runSync();
  const [, , signal] = fetchDays.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

test.each([{ isWeatherEnabled: false }, { lat: null, lon: null }])(
  'nothing is fetched with the settings %j',
  async (settings) => {
    await executeCommand(updateSettings, settings);
    await runSync();
    expect(fetchDays).not.toHaveBeenCalled();
  },
);
