import Database from 'libsql';
import { createCustomSqlitePersister } from 'tinybase/persisters';

import type { SqlConnection, SqlValue } from '@/services/database';
import type { PersisterFactory } from '@/store/persistence/row-persister';

const PERSISTS_STORE_ONLY = 1;

/** Opens a real SQLite database in Node, behind the interface that expo-sqlite has in the app. */
export function openNodeConnection(filePath: string): SqlConnection {
  const database = new Database(filePath);
  return {
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      const statement = database.prepare(sql);
      if (statement.columns().length > 0) return statement.all(parameters) as Row[];
      statement.run(parameters);
      return [];
    },

    async closeAsync(): Promise<void> {
      if (!database.open) return;
      // libsql releases the handle only when its statements are garbage collected, so the
      // rollback that closing implies must be explicit.
      if (database.inTransaction) database.exec('ROLLBACK');
      database.close();
    },
  };
}

function ignoreCall(): void {}

/**
 * TinyBase's expo-sqlite persister is this same call plus a change listener for auto-load, which
 * the store never starts. That listener imports a native module, so plain Node cannot load it.
 */
export const createNodePersister: PersisterFactory = (rows, connection, config, onError) =>
  createCustomSqlitePersister(
    rows,
    config,
    (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    ignoreCall,
    ignoreCall,
    undefined,
    onError,
    ignoreCall,
    PERSISTS_STORE_ONLY,
    connection,
  );
