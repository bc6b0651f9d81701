import { copyFileSync, readFileSync } from 'node:fs';

import { logEgg } from '@/store/commands/eggs';
import { INITIALIZED_STATE } from '@/store/commands/initialize';
import { PREMIUM_STATE } from '@/store/device-state';

import { openNodeConnection } from '../../../../scripts/node-sqlite';
import { readDatasetFromDisk } from '../../../support/atomicity';
import { readBackupBytes } from '../../../support/backup';
import {
  createDatabasePath,
  executeOrThrow,
  openTestStore,
  readDataset,
} from '../../../support/store';

// Both fixtures are frozen and hold the same records: every later version must open them whole.
const DATABASE_FIXTURE_PATH = 'test/fixtures/database/version-1.db';
const BACKUP_FIXTURE_PATH = 'test/fixtures/backup/version-1.json';

let databasePath;
let store;

beforeEach(async () => {
  databasePath = createDatabasePath();
  copyFileSync(DATABASE_FIXTURE_PATH, databasePath);
  store = await openTestStore(openNodeConnection(databasePath));
});

test('a format version 1 database opens with every record', async () => {
  const { dataset } = await readBackupBytes(readFileSync(BACKUP_FIXTURE_PATH));
  expect(readDataset(store)).toEqual(dataset);
});

test.each([PREMIUM_STATE, INITIALIZED_STATE])('a format version 1 database keeps $rowId', (key) => {
  expect(store.getDeviceState(key)).toBe(true);
});

test('a format version 1 database saves a new egg', async () => {
  const { date } = await executeOrThrow(store, logEgg);
  const { eggDays } = await readDatasetFromDisk(databasePath);
  expect(eggDays.at(-1)).toMatchObject({ date, total: 1 });
});
