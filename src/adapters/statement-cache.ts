import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/services/database';

/**
 * Prepares each distinct statement once. TinyBase saves with one statement per row, for which
 * expo-sqlite's `getAllAsync` makes three native calls: prepare, execute and finalize.
 * Calls must not overlap, because a prepared statement has one cursor.
 */
export function cacheStatements(database: SQLiteDatabase): SqlConnection {
  const statements = new Map<string, SQLiteStatement>();
  return {
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        const result = await statement.executeAsync<Row>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // A failed statement can hold a lock until it is finalized.
        statements.delete(sql);
        await statement.finalizeAsync();
        throw error;
      }
    },

    async closeAsync(): Promise<void> {
      await Promise.allSettled(
        [...statements.values()].map((statement) => statement.finalizeAsync()),
      );
      statements.clear();
      await database.closeAsync();
    },
  };
}
