import { readFileSync, writeFileSync } from 'node:fs';

import { logEgg } from '@/store/commands/eggs';
import { migrateDatabase, MIGRATIONS } from '@/store/persistence/migrations';

import { openNodeConnection } from '../../../../scripts/node-sqlite';
import { readDatasetFromDisk } from '../../../support/atomicity';
import { createFaultyConnection } from '../../../support/faulty-connection';
import { createDatabasePath, openInitializedStore, openTestStore } from '../../../support/store';

let databasePath;
let connection;

const runSql = (sql) => connection.getAllAsync(sql, []);
const reopenStore = () => openTestStore(openNodeConnection(databasePath));

beforeEach(async () => {
  databasePath = createDatabasePath();
  connection = openNodeConnection(databasePath);
  const { store } = await openInitializedStore(connection);
  await store.execute(logEgg);
});

test('a failed table read rejects and leaves the rows in place', async () => {
  const faultyConnection = createFaultyConnection(openNodeConnection(databasePath));
  faultyConnection.setFailurePredicate((sql) => sql.includes('FROM"eggDays"'));
  await expect(openTestStore(faultyConnection)).rejects.toThrow('database or disk is full');
  expect((await readDatasetFromDisk(databasePath)).eggDays).toHaveLength(1);
});

test('a file that is not a database is rejected and not modified', async () => {
  const damagedPath = createDatabasePath();
  const content = 'not a database '.repeat(500);
  writeFileSync(damagedPath, content);
  await expect(openTestStore(openNodeConnection(damagedPath))).rejects.toMatchObject({
    message: 'file is not a database',
  });
  expect(readFileSync(damagedPath, 'utf8')).toBe(content);
});

test.each([
  ['a missing table', 'DROP TABLE birds', 'no such table: birds'],
  ['a row of invalid JSON', `UPDATE eggDays SET data = '[{"tot'`, 'is not valid JSON'],
  ['tables without a format version', 'PRAGMA user_version = 0', 'no valid user_version'],
])('a database with %s is rejected', async (_name, sql, expectedMessage) => {
  await runSql(sql);
  await expect(reopenStore()).rejects.toMatchObject({
    message: expect.stringContaining(expectedMessage),
  });
});

test('a database with a damaged index page is rejected', async () => {
  const damagedPath = createDatabasePath();
  await runSql('PRAGMA wal_checkpoint(TRUNCATE)');
  const [{ start, end }] = await runSql(`
    SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
    FROM sqlite_master, pragma_page_size WHERE type = 'index' AND tbl_name = 'eggDays'`);
  writeFileSync(damagedPath, readFileSync(databasePath).fill(0, start, end));
  await expect(openTestStore(openNodeConnection(damagedPath))).rejects.toMatchObject({
    failure: 'unreadable',
  });
});

test('a newer format is rejected after one read and no write', async () => {
  await runSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const newConnection = openNodeConnection(databasePath);
  const getAllAsync = jest.spyOn(newConnection, 'getAllAsync');
  await expect(openTestStore(newConnection)).rejects.toMatchObject({ failure: 'newerFormat' });
  expect(getAllAsync.mock.calls).toEqual([[expect.stringMatching(/^SELECT/), []]]);
});

test('a field that this version does not know survives a load and a save', async () => {
  await runSql(`UPDATE eggDays SET data = json_set(data, '$[0].shellQuality', 'thin')`);
  await (await reopenStore()).execute(logEgg);
  expect((await readDatasetFromDisk(databasePath)).eggDays).toMatchObject([
    { total: 2, shellQuality: 'thin' },
  ]);
});

test('only pending migrations run', async () => {
  await migrateDatabase(connection, [
    ...MIGRATIONS,
    [`UPDATE flocks SET data = json_set(data, '$.name', 'Migrated')`],
  ]);
  expect(
    await runSql(`SELECT data ->> 'name' AS name, user_version FROM flocks, pragma_user_version`),
  ).toEqual([{ name: 'Migrated', user_version: MIGRATIONS.length + 1 }]);
});

test('a failed migration changes nothing', async () => {
  const migration = migrateDatabase(connection, [
    ...MIGRATIONS,
    ['DELETE FROM eggDays', 'INVALID SQL'],
  ]);
  await expect(migration).rejects.toMatchObject({
    message: expect.stringContaining('syntax error'),
  });
  await connection.closeAsync();
  expect((await readDatasetFromDisk(databasePath)).eggDays).toHaveLength(1);
});
