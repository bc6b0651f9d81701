import { getLocales } from 'expo-localization';

import { getRegionSettings } from '@/domain/region';
import { DatabaseOpenError, type DatabaseService } from '@/services/database';
import type { FileService } from '@/services/files';
import { initializeInstall } from '@/store/commands/initialize';
import { openStore, type FlockStore } from '@/store/open-store';
import { createExpoPersister } from '@/store/persistence/expo-persister';

export type StoreLoadState =
  | { status: 'loading' }
  | { status: 'loaded'; store: FlockStore }
  | { status: 'failed'; error: DatabaseOpenError };

export interface StoreLoader {
  getState(): StoreLoadState;
  subscribe(listener: () => void): () => void;
  /** Opens the database again after a failure. */
  retryLoad(): Promise<void>;
}

/**
 * Starts opening the store. The loader lives outside React, because Android can remount the root
 * component in a running process, and two stores must never write to one database.
 */
export function createStoreLoader(database: DatabaseService, _files?: FileService): StoreLoader {
  const listeners = new Set<() => void>();
  let state: StoreLoadState = { status: 'loading' };

  function setState(nextState: StoreLoadState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  async function loadStore(): Promise<void> {
    try {
      const store = await openStore(await database.openConnection(), createExpoPersister);
      // Not awaited: on a full disk this save stays pending, and the app must open to report that.
      void store.execute(initializeInstall, getRegionSettings(getLocales()[0]));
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
      if (state.status !== 'failed') return;
      setState({ status: 'loading' });
      await loadStore();
    },
  };
}
