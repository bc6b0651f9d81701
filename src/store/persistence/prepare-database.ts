import { DatabaseOpenError, type SqlConnection } from '@/services/database';

import { migrateDatabase, MIGRATIONS } from './migrations';
import { DATA_CELL, TABLE_NAMES } from './tables';

/**
 * Rejects a missing table, which TinyBase would load as empty, and a row of invalid JSON, which
 * would otherwise fail only when a screen first decodes it.
 */
async function verifyRows(connection: SqlConnection): Promise<void> {
  const sql = TABLE_NAMES.map(
    (table) =>
      `SELECT '${table}' AS tableName, id FROM ${table} WHERE NOT json_valid(${DATA_CELL})`,
  ).join(' UNION ALL ');
  const [row] = await connection.getAllAsync<{ tableName: string; id: string }>(
    `${sql} LIMIT 1`,
    [],
  );
  if (row) {
    throw new DatabaseOpenError(
      'unreadable',
      `Row ${row.id} of table ${row.tableName} is not valid JSON.`,
    );
  }
}

/** Rejects damage to an index or to free pages, with which the rows load but every save fails. */
async function verifyPages(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ quick_check: string }>('PRAGMA quick_check(1)', []);
  if (row?.quick_check !== 'ok') {
    throw new DatabaseOpenError('unreadable', `PRAGMA quick_check failed: ${row?.quick_check}`);
  }
}

/** Migrates and verifies the database, then configures it so that a commit is durable. */
export async function prepareDatabase(connection: SqlConnection): Promise<void> {
  await migrateDatabase(connection, MIGRATIONS);
  await verifyPages(connection);
  await verifyRows(connection);
  await connection.getAllAsync('PRAGMA journal_mode = WAL', []);
  await connection.getAllAsync('PRAGMA synchronous = FULL', []);
}
