import type { QueryRunner, SqlValue } from '@/services/database';

/**
 * Caches the schema query that TinyBase runs before every save, and that costs about as much as
 * the write. Only migrations change the schema, and they finish before the first load.
 * A persister always queries the same tables, so the returned runner must serve only one.
 */
export function cacheSchemaQueries(connection: QueryRunner): QueryRunner {
  let schemaRows: unknown[] | undefined;
  return {
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      if (!sql.includes('pragma_table_list')) return connection.getAllAsync(sql, parameters);
      schemaRows ??= await connection.getAllAsync(sql, parameters);
      return schemaRows as Row[];
    },
  };
}
