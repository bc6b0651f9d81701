import type { SqlConnection } from '@/services/database';

/**
 * Wraps `connection` so that a test can fail chosen statements. A failure behaves like a full
 * disk: SQLite rolls the open transaction back by itself, then reports the error.
 */
export function createFaultyConnection(connection: SqlConnection) {
  let shouldFail = (_sql: string, _statementIndex: number) => false;
  let statementIndex = 0;

  return {
    /** `statementIndex` counts from 0, starting at this call. */
    setFailurePredicate(predicate: typeof shouldFail) {
      shouldFail = predicate;
      statementIndex = 0;
    },
    getStatementCount: () => statementIndex,
    closeAsync: () => connection.closeAsync(),

    async getAllAsync(sql, parameters) {
      if (shouldFail(sql, statementIndex++)) {
        await Promise.allSettled([connection.getAllAsync('ROLLBACK', [])]);
        throw new Error('database or disk is full');
      }
      return connection.getAllAsync(sql, parameters);
    },
  };
}
