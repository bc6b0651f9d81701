import { getLocales } from 'expo-localization';

import type { Dataset } from '@/domain/dataset';
import { getRegionSettings } from '@/domain/region';
import { DatabaseOpenError, type DatabaseService } from '@/services/database';
import type { FileService } from '@/services/files';
import { recoverDataset } from '@/store/commands/dataset';
import { INITIALIZED_STATE, initializeInstall } from '@/store/commands/initialize';
import { openStore, type FlockStore } from '@/store/open-store';
import { createExpoPersister } from '@/store/persistence/expo-persister';

type StoreLoadState =
  | { status: 'loading' }
  | { status: 'loaded'; store: FlockStore }
  | { status: 'failed'; error: DatabaseOpenError };

export interface StoreLoader {
  getState(): StoreLoadState;
  subscribe(listener: () => void): () => void;
  /** Opens the database again after a failure. */
  retryLoad(): Promise<void>;
  /**
   * Sets an unreadable database aside, and opens a new one that holds `dataset`, or no records if
   * it is null. Resolves when the records are on disk.
   */
  recoverStore(dataset: Dataset | null): Promise<void>;
}

/**
 * Starts opening the store. The loader lives outside React, because Android can remount the root
 * component in a running process, and two stores must never write to one database.
 */
export function createStoreLoader(database: DatabaseService, files: FileService): StoreLoader {
  const listeners = new Set<() => void>();
  const regionSettings = getRegionSettings(getLocales()[0]);
  let state: StoreLoadState = { status: 'loading' };
  let isRecovering = false;

  function setState(nextState: StoreLoadState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  /** SQLite opens a missing or zero-length file as a new database. Snapshots prove it is not new. */
  async function rejectLostDatabase(store: FlockStore): Promise<void> {
    if (store.getDeviceState(INITIALIZED_STATE)) return;
    try {
      if ((await files.listFileNames('snapshots')).length > 0) {
        throw new DatabaseOpenError('missing', 'The database is empty, but snapshots exist.');
      }
    } catch (error) {
      await store.close();
      throw error;
    }
  }

  async function loadStore(): Promise<void> {
    try {
      const store = await openStore(await database.openConnection(), createExpoPersister);
      await rejectLostDatabase(store);
      // Not awaited: on a full disk this save stays pending, and the app must open to report that.
      void store.execute(initializeInstall, regionSettings);
      setState({ status: 'loaded', store });
    } catch (cause) {
      const error =
        cause instanceof DatabaseOpenError
          ? cause
          : new DatabaseOpenError('unreadable', String(cause));
      setState({ status: 'failed', error });
    }
  }

  void loadStore();

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async retryLoad() {
      if (state.status !== 'failed' || isRecovering) return;
      setState({ status: 'loading' });
      await loadStore();
    },

    async recoverStore(dataset) {
      if (state.status !== 'failed' || isRecovering) {
        throw new Error('recoverStore requires a failed load and no recovery in progress.');
      }
      isRecovering = true;
      try {
        if (state.error.failure === 'unreadable') await database.archiveDatabase();
        const photoNames = await files.listFileNames('photos');
        const store = await openStore(await database.openConnection(), createExpoPersister);
        const save = store.execute(recoverDataset, { dataset, photoNames, regionSettings });
        setState({ status: 'loaded', store });
        await save;
      } finally {
        isRecovering = false;
      }
    },
  };
}
