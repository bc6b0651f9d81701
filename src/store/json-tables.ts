import type { Store } from 'tinybase/store';

import { DATA_CELL, type TableName } from './persistence/tables';

type RowPredicate = (rowId: string) => boolean;

interface CachedQuery {
  result: unknown;
  dependsOnRow: RowPredicate;
}

/** Reads and writes TinyBase rows as JSON values. Unchanged data keeps its object identity. */
export interface JsonTables {
  listRowIds(table: TableName): string[];
  readRow<Value>(table: TableName, rowId: string): Value | undefined;
  readJson(table: TableName, rowId: string): string | undefined;
  writeRow(table: TableName, rowId: string, value: unknown): void;
  deleteRow(table: TableName, rowId: string): void;
  /**
   * Returns the result of `compute`, cached under `queryKey` until `table` gains or loses a row, or
   * a row that matches `dependsOnRow` is updated. By default every row matches.
   */
  cacheQuery<Value>(
    table: TableName,
    queryKey: string,
    compute: () => Value,
    dependsOnRow?: RowPredicate,
  ): Value;
  /** Runs `operation` as one TinyBase transaction, which is rolled back if `operation` throws. */
  runTransaction<Value>(operation: () => Value): Value;
}

export function createJsonTables(rows: Store): JsonTables {
  const decodedRows = new Map<string, { json: string; value: unknown }>();
  const queriesByTable = new Map<TableName, Map<string, CachedQuery>>();

  function readJson(table: TableName, rowId: string): string | undefined {
    const json = rows.getCell(table, rowId, DATA_CELL);
    return typeof json === 'string' ? json : undefined;
  }

  function invalidateDependentQueries(table: TableName, rowId: string): void {
    queriesByTable.get(table)?.forEach((query, queryKey, queries) => {
      if (query.dependsOnRow(rowId)) queries.delete(queryKey);
    });
  }

  return {
    readJson,
    listRowIds: (table) => rows.getRowIds(table),

    // Rows are decoded on first use, so launch time does not depend on the size of old records.
    readRow<Value>(table: TableName, rowId: string): Value | undefined {
      const json = readJson(table, rowId);
      if (json === undefined) return undefined;
      const cacheKey = `${table}/${rowId}`;
      const decodedRow = decodedRows.get(cacheKey);
      if (decodedRow?.json === json) return decodedRow.value as Value;
      const value: Value = JSON.parse(json);
      decodedRows.set(cacheKey, { json, value });
      return value;
    },

    writeRow(table, rowId, value) {
      if (rows.hasRow(table, rowId)) invalidateDependentQueries(table, rowId);
      else queriesByTable.delete(table);
      const json = JSON.stringify(value);
      rows.setCell(table, rowId, DATA_CELL, json);
      decodedRows.set(`${table}/${rowId}`, { json, value });
    },

    deleteRow(table, rowId) {
      rows.delRow(table, rowId);
      decodedRows.delete(`${table}/${rowId}`);
      queriesByTable.delete(table);
    },

    cacheQuery<Value>(
      table: TableName,
      queryKey: string,
      compute: () => Value,
      dependsOnRow: RowPredicate = () => true,
    ): Value {
      const queries = queriesByTable.get(table) ?? new Map<string, CachedQuery>();
      queriesByTable.set(table, queries);
      const query = queries.get(queryKey) ?? { result: compute(), dependsOnRow };
      queries.set(queryKey, query);
      return query.result as Value;
    },

    runTransaction<Value>(operation: () => Value): Value {
      let value: Value;
      rows.startTransaction();
      try {
        value = operation();
      } catch (error) {
        queriesByTable.clear();
        rows.finishTransaction(() => true);
        throw error;
      }
      rows.finishTransaction();
      return value;
    },
  };
}
