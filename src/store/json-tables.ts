import type { Store } from 'tinybase/store';

import { DATA_CELL, type TableName } from './persistence/tables';

/** Reads and writes TinyBase rows as JSON values. Unchanged data keeps its object identity. */
export interface JsonTables {
  listRowIds(table: TableName): string[];
  readRow<Value>(table: TableName, rowId: string): Value | undefined;
  writeRow(table: TableName, rowId: string, value: unknown): void;
  deleteRow(table: TableName, rowId: string): void;
  /** Returns the result of `compute`, cached under `queryKey` until `table` changes. */
  cacheQuery<Value>(table: TableName, queryKey: string, compute: () => Value): Value;
  /** Runs `operation` as one TinyBase transaction, which is rolled back if `operation` throws. */
  runTransaction<Value>(operation: () => Value): Value;
}

export function createJsonTables(rows: Store): JsonTables {
  const decodedRows = new Map<string, { json: string; value: unknown }>();
  const queryResults = new Map<TableName, Map<string, unknown>>();

  return {
    listRowIds: (table) => rows.getRowIds(table),

    // Rows are decoded on first use, so launch time does not depend on the size of old records.
    readRow<Value>(table: TableName, rowId: string): Value | undefined {
      const json = rows.getCell(table, rowId, DATA_CELL);
      if (typeof json !== 'string') return undefined;
      const cacheKey = `${table}/${rowId}`;
      const decodedRow = decodedRows.get(cacheKey);
      if (decodedRow?.json === json) return decodedRow.value as Value;
      const value: Value = JSON.parse(json);
      decodedRows.set(cacheKey, { json, value });
      return value;
    },

    writeRow(table, rowId, value) {
      const json = JSON.stringify(value);
      rows.setCell(table, rowId, DATA_CELL, json);
      decodedRows.set(`${table}/${rowId}`, { json, value });
      queryResults.delete(table);
    },

    deleteRow(table, rowId) {
      rows.delRow(table, rowId);
      decodedRows.delete(`${table}/${rowId}`);
      queryResults.delete(table);
    },

    cacheQuery<Value>(table: TableName, queryKey: string, compute: () => Value): Value {
      const results = queryResults.get(table) ?? new Map<string, unknown>();
      queryResults.set(table, results);
      if (!results.has(queryKey)) results.set(queryKey, compute());
      return results.get(queryKey) as Value;
    },

    runTransaction<Value>(operation: () => Value): Value {
      let value: Value;
      rows.startTransaction();
      try {
        value = operation();
      } catch (error) {
        queryResults.clear();
        rows.finishTransaction(() => true);
        throw error;
      }
      rows.finishTransaction();
      return value;
    },
  };
}
