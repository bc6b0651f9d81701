import type { FlockStore } from '@/store/open-store';

import { openNodeConnection } from '../../scripts/node-sqlite';
import { createFaultyConnection } from './faulty-connection';
import { createDatabasePath, openInitializedStore, openTestStore, readDataset } from './store';

interface AtomicityScenario {
  seedStore(store: FlockStore, flockId: string): Promise<unknown>;
  /** Makes one change. Its promise stays pending while the save fails. */
  applyChange(store: FlockStore, flockId: string): Promise<unknown>;
}

export function waitForSaveError(store: FlockStore) {
  return new Promise<void>((resolve) => store.subscribe(() => store.getSaveError() && resolve()));
}

export async function readDatasetFromDisk(databasePath: string) {
  return readDataset(await openTestStore(openNodeConnection(databasePath)));
}

/**
 * Runs the scenario on a real database file once per SQL statement of its change, failing that
 * statement. Asserts that the file holds the whole old state, and after the retry the whole new one.
 */
export async function expectAtomicChange({ seedStore, applyChange }: AtomicityScenario) {
  for (let failingIndex = 0; ; failingIndex++) {
    const databasePath = createDatabasePath();
    const connection = createFaultyConnection(openNodeConnection(databasePath));
    const { store, flockId } = await openInitializedStore(connection);
    await seedStore(store, flockId);
    const oldDataset = readDataset(store);

    connection.setFailurePredicate((_sql, statementIndex) => statementIndex === failingIndex);
    const saveError = waitForSaveError(store);
    const change = applyChange(store, flockId);
    await Promise.race([saveError, change]);
    if (!store.getSaveError()) {
      expect(failingIndex).toBeGreaterThan(0);
      return;
    }
    expect(await readDatasetFromDisk(databasePath)).toEqual(oldDataset);

    await store.flush();
    await change;
    expect(readDataset(store)).not.toEqual(oldDataset);
    expect(await readDatasetFromDisk(databasePath)).toEqual(readDataset(store));
  }
}
