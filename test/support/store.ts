import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY_TABLES, RECORD_TABLES, type Dataset } from '@/domain/dataset';
import { initializeInstall } from '@/store/commands/initialize';
import { openStore, type Command, type FlockStore } from '@/store/open-store';
import { createExpoPersister } from '@/store/persistence/expo-persister';

import { openNodeConnection } from '../../scripts/node-sqlite';

const openStores: FlockStore[] = [];
const temporaryDirectories: string[] = [];

/** Creates a directory that is removed after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'flock-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function createDatabasePath() {
  return join(createTemporaryDirectory(), 'flock.db');
}

/** Opens a store on real SQLite. It is closed after the current test. */
export async function openTestStore(connection = openNodeConnection(':memory:')) {
  const store = await openStore(connection, createExpoPersister);
  openStores.push(store);
  return store;
}

/** Opens a store in the state of a fresh install: one flock and no other record. */
export async function openInitializedStore(connection = openNodeConnection(':memory:')) {
  const store = await openTestStore(connection);
  await store.execute(initializeInstall, {});
  return { store, flockId: store.getSettings().activeFlockId! };
}

/** Executes `command` and returns its output. Throws its refusal. */
export async function executeOrThrow<Input, Output>(
  store: FlockStore,
  command: Command<Input, Output>,
  input?: Input,
) {
  const result = await store.execute(command, input as Input);
  if (!result.ok) throw result.refusal;
  return result.value;
}

/** Returns every record and setting, as the screens read them. */
export function readDataset(store: FlockStore): Dataset {
  return Object.fromEntries([
    ...RECORD_TABLES.map((table) => [table, store.listRecords(table)]),
    ...DAY_TABLES.map((table) => [table, store.listDays(table)]),
    ['settings', store.getSettings()],
  ]);
}

export async function releaseTestResources() {
  await Promise.all(openStores.splice(0).map((store) => store.close()));
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
}
