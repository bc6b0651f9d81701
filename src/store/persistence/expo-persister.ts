import type { SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';

import type { PersisterFactory } from './row-persister';

/** The persister calls only `getAllAsync` on the database object, so a partial one is sufficient. */
export const createExpoPersister: PersisterFactory = (rows, connection, config, onError) =>
  createExpoSqlitePersister(rows, connection as SQLiteDatabase, config, undefined, onError);
