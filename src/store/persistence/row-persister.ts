import type { DatabasePersisterConfig } from 'tinybase/persisters';
import type { Changes, Store } from 'tinybase/store';

import type { SqlConnection } from '@/services/database';

import { createSerialConnection } from './serial-connection';
import { DATA_CELL, ROW_ID_COLUMN, TABLE_NAMES } from './tables';

/** Row ids by table name. */
export type RowIdsByTable = Map<string, Set<string>>;

/** TinyBase implements `save(changes)` but omits the parameter from its types. */
interface TinyBasePersister {
  load(): Promise<unknown>;
  save(changes: Changes): Promise<unknown>;
  destroy(): Promise<unknown>;
}

export type PersisterFactory = (
  rows: Store,
  connection: Pick<SqlConnection, 'getAllAsync'>,
  config: DatabasePersisterConfig,
  onError: (error: unknown) => void,
) => TinyBasePersister;

/** Loads and saves like a TinyBase persister, but rejects on failure. Calls must not overlap. */
export interface RowPersister {
  loadAllRows(): Promise<void>;
  /** Writes the current content of the given rows in one SQL transaction. */
  saveRows(rowIdsByTable: RowIdsByTable): Promise<void>;
  close(): Promise<void>;
}

function createTabularConfig(tables: readonly string[]): DatabasePersisterConfig {
  const rowIdColumnName = ROW_ID_COLUMN;
  return {
    mode: 'tabular',
    tables: {
      load: Object.fromEntries(tables.map((table) => [table, { tableId: table, rowIdColumnName }])),
      save: Object.fromEntries(
        tables.map((table) => [table, { tableName: table, rowIdColumnName }]),
      ),
    },
  };
}

function readChanges(rows: Store, rowIdsByTable: RowIdsByTable): Changes {
  const changedTables: Changes[0] = {};
  for (const [table, rowIds] of rowIdsByTable) {
    changedTables[table] = Object.fromEntries(
      [...rowIds].map((rowId) => {
        const data = rows.getCell(table, rowId, DATA_CELL);
        return [rowId, data === undefined ? undefined : { [DATA_CELL]: data }];
      }),
    );
  }
  return [changedTables, {}, 1];
}

export function createRowPersister(
  rows: Store,
  connection: SqlConnection,
  createPersister: PersisterFactory,
): RowPersister {
  const serialConnection = createSerialConnection(connection);
  const persisters = new Map<string, TinyBasePersister>();
  let errors: unknown[] = [];

  // Each save queries the SQL schema of every table in the persister's config, so a persister
  // that is limited to the changed tables keeps that query small.
  function getPersister(tables: readonly string[]): TinyBasePersister {
    const key = tables.join();
    const persister =
      persisters.get(key) ??
      createPersister(rows, serialConnection, createTabularConfig(tables), (error) =>
        errors.push(error),
      );
    persisters.set(key, persister);
    return persister;
  }

  // TinyBase resolves `load` and `save` after a failure, and reports it only to the error callback.
  async function runOperation(operation: () => Promise<unknown>): Promise<void> {
    errors = [];
    await operation();
    if (errors.length === 0) return;
    await serialConnection.reset();
    throw errors[0];
  }

  return {
    loadAllRows: () => runOperation(() => getPersister(TABLE_NAMES).load()),

    saveRows(rowIdsByTable) {
      const changes = readChanges(rows, rowIdsByTable);
      return runOperation(() => getPersister([...rowIdsByTable.keys()]).save(changes));
    },

    async close() {
      await Promise.all([...persisters.values()].map((persister) => persister.destroy()));
      await connection.closeAsync();
    },
  };
}
