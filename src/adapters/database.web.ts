import { openDatabaseAsync } from 'expo-sqlite';

import { DatabaseOpenError, type DatabaseService } from '@/services/database';

import { DATABASE_NAME } from './database-name';
import { cacheStatements } from './statement-cache';

/** After a reload, the previous page can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 2_000;

/** The `localStorage` key of the database name that replaces `DATABASE_NAME` after a recovery. */
const DATABASE_NAME_KEY = 'databaseName';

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
    // Protects the records from eviction. Not awaited, because Firefox prompts for permission.
    void navigator.storage.persist();
    const databaseName = localStorage.getItem(DATABASE_NAME_KEY) ?? DATABASE_NAME;
    return cacheStatements(await openDatabaseAsync(databaseName));
  },

  // expo-sqlite cannot rename a database in the browser, so the damaged one keeps its name and the
  // app moves to a new one. The name is stored only after the new database has opened.
  async archiveDatabase() {
    const databaseName = `${Date.now()}-${DATABASE_NAME}`;
    const connection = await openDatabaseAsync(databaseName);
    await connection.closeAsync();
    localStorage.setItem(DATABASE_NAME_KEY, databaseName);
  },
};
