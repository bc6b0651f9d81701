import type { DatabasePersisterConfig } from 'tinybase/persisters';
import type { Changes, Store } from 'tinybase/store';

import type { QueryRunner, SqlConnection } from '@/services/database';

import { cacheSchemaQueries } from './schema-cache';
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
  connection: QueryRunner,
  config: DatabasePersisterConfig,
  onError: (error: unknown) => void,
) => TinyBasePersister;

/** Loads and saves like a TinyBase persister, but rejects on failure. Calls must not overlap. */
interface RowPersister {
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
  let errors: unknown[] = [];
  const persister = createPersister(
    rows,
    cacheSchemaQueries(serialConnection),
    createTabularConfig(TABLE_NAMES),
    (error) => errors.push(error),
  );

  // TinyBase resolves `load` and `save` after a failure, and reports it only to the error callback.
  async function runOperation(operation: () => Promise<unknown>): Promise<void> {
    errors = [];
    await operation();
    if (errors.length === 0) return;
    await serialConnection.reset();
    throw errors[0];
  }

  return {
    loadAllRows: () => runOperation(() => persister.load()),

    saveRows(rowIdsByTable) {
      const changes = readChanges(rows, rowIdsByTable);
      return runOperation(() => persister.save(changes));
    },

    async close() {
      await persister.destroy();
      await connection.closeAsync();
    },
  };
}
