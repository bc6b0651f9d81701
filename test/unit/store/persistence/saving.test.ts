import { getToday } from '@/domain/dates';
import { addFlock } from '@/store/commands/flocks';
import { logEgg } from '@/store/commands/eggs';
import { setPremium } from '@/store/commands/settings';
import { PREMIUM_STATE } from '@/store/device-state';

import { openNodeConnection } from '../../../../scripts/node-sqlite';
import { readDatasetFromDisk, waitForSaveError } from '../../../support/atomicity';
import { setClock } from '../../../support/clock';
import { createFaultyConnection } from '../../../support/faulty-connection';
import {
  createDatabasePath,
  executeOrThrow,
  openInitializedStore,
  openTestStore,
} from '../../../support/store';

let databasePath;
let connection;
let store;
let flockId;

async function readSavedTotal() {
  const { eggDays } = await readDatasetFromDisk(databasePath);
  return eggDays[0]?.total;
}

beforeEach(async () => {
  setClock('2026-03-10T09:00');
  databasePath = createDatabasePath();
  connection = createFaultyConnection(openNodeConnection(databasePath));
  ({ store, flockId } = await openInitializedStore(connection));
});

test('the database uses WAL and synchronous FULL', async () => {
  const sql = 'SELECT * FROM pragma_journal_mode, pragma_synchronous';
  expect(await connection.getAllAsync(sql, [])).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
});

test('100 taps that overlap their saves are all stored', async () => {
  const results = [];
  for (let index = 0; index < 100; index++) {
    results.push(store.execute(logEgg));
    await Promise.resolve();
  }
  await Promise.all(results);
  expect(await readSavedTotal()).toBe(100);
});

test('a tap writes one row and reads nothing', async () => {
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');
  await store.execute(logEgg);
  expect(getAllAsync.mock.calls.map(([sql]) => sql)).toEqual([
    'BEGIN',
    expect.stringContaining('INSERT INTO"eggDays"'),
    'END',
  ]);
});

test('a command stays unconfirmed while its save fails', async () => {
  const onConfirmed = jest.fn();
  connection.setFailurePredicate(() => true);
  void store.execute(logEgg).then(onConfirmed);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(store.getSaveError().message).toBe('database or disk is full');
  expect(onConfirmed).not.toHaveBeenCalled();
});

test('a failed save is retried without another change', async () => {
  connection.setFailurePredicate((sql) => sql.startsWith('INSERT'));
  void store.execute(logEgg);
  await waitForSaveError(store);
  connection.setFailurePredicate(() => false);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(await readSavedTotal()).toBe(1);
  expect(store.getSaveError()).toBeNull();
});

test('a change with more values than SQLite allows in one statement is saved whole', async () => {
  const recordCount = 17_000;
  await executeOrThrow(store, (transaction) => {
    for (let index = 0; index < recordCount; index++) {
      transaction.putRecord('awayPeriods', {
        id: `id${index}`,
        flockId,
        start: getToday(),
        end: getToday(),
      });
    }
  });
  expect((await readDatasetFromDisk(databasePath)).awayPeriods).toHaveLength(recordCount);
});

test('premium is still the boolean true after reopening', async () => {
  await store.execute(setPremium, true);
  const reopenedStore = await openTestStore(openNodeConnection(databasePath));
  expect(reopenedStore.getDeviceState(PREMIUM_STATE)).toBe(true);
});

// TinyBase reserves the prefixes U+FFFD and U+FFFC in a cell, and SQLite drivers stop at U+0000.
test.each(["Bob'); DROP TABLE flocks;--", '\uFFFD{}', '\uFFFC', 'a\u0000b', '007', 'Zoë 🐔'])(
  'the name %j is unchanged after reopening',
  async (name) => {
    await executeOrThrow(store, addFlock, name);
    expect((await readDatasetFromDisk(databasePath)).flocks[1].name).toBe(name);
  },
);
