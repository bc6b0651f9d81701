import type { QueryRunner, SqlConnection, SqlValue } from '@/services/database';

interface SerialConnection extends QueryRunner {
  /** Waits for the queued statements, rolls back any open transaction and accepts new statements. */
  reset(): Promise<void>;
}

/**
 * Runs statements one at a time, and rejects every statement after the first failure until `reset`.
 * TinyBase starts all statements of a save at once. When SQLite rolls back by itself, as on a full
 * disk, each remaining statement would otherwise commit on its own.
 */
export function createSerialConnection(connection: SqlConnection): SerialConnection {
  let previousStatement: Promise<unknown> = Promise.resolve();

  return {
    getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      const statement = previousStatement.then(() => connection.getAllAsync<Row>(sql, parameters));
      previousStatement = statement;
      return statement;
    },

    async reset(): Promise<void> {
      await Promise.allSettled([previousStatement]);
      // ROLLBACK fails if no transaction is open, which is already the required state.
      await Promise.allSettled([connection.getAllAsync('ROLLBACK', [])]);
      previousStatement = Promise.resolve();
    },
  };
}
