import { openDatabaseAsync } from 'expo-sqlite';

import { DatabaseOpenError, type DatabaseService } from '@/services/database';

import { DATABASE_NAME } from './database-name';

/** After a reload, the previous page can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 2_000;

let hasTabLock = false;

/** Acquires a lock that is held until the page closes. Only one tab can open the database file. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    function holdLock(): Promise<never> {
      hasTabLock = true;
      resolve();
      return new Promise(() => undefined);
    }
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(() =>
        reject(
          new DatabaseOpenError('openElsewhere', `Another tab holds the lock ${DATABASE_NAME}.`),
        ),
      );
  });
}

export const databaseService: DatabaseService = {
  async openConnection() {
    if (!hasTabLock) await acquireTabLock();
    return openDatabaseAsync(DATABASE_NAME);
  },
};
