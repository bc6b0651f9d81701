import type { QueryRunner, SqlValue } from '@/services/database';

/**
 * Caches the schema query that TinyBase runs before every save, and that costs about as much as
 * the write. Only migrations change the schema, and they finish before the first load.
 */
export function cacheSchemaQueries(connection: QueryRunner): QueryRunner {
  const rowsByTableNames = new Map<string, unknown[]>();
  return {
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      if (!sql.includes('pragma_table_list')) return connection.getAllAsync(sql, parameters);
      const tableNames = parameters.join();
      const rows =
        rowsByTableNames.get(tableNames) ?? (await connection.getAllAsync(sql, parameters));
      rowsByTableNames.set(tableNames, rows);
      return rows as Row[];
    },
  };
}
