import { DatabaseOpenError, type SqlConnection } from '@/services/database';

/** The SQL statements that raise the format version by one. */
type Migration = readonly string[];

/** Append only: the migration at index `n` converts format version `n` to `n + 1`. */
export const MIGRATIONS: readonly Migration[] = [
  [
    'flocks',
    'birds',
    'awayPeriods',
    'chickBatches',
    'chickPhotos',
    'incubations',
    'healthEvents',
    'vaccinations',
    'feedBags',
    'expenses',
    'eggTransfers',
    'eggDays',
    'weatherDays',
    'settings',
  ].map((table) => `CREATE TABLE ${table} (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL)`),
];

async function readFormatVersion(connection: SqlConnection): Promise<number> {
  const [header] = await connection.getAllAsync<{ version: number; objectCount: number }>(
    'SELECT user_version AS version, (SELECT count(*) FROM sqlite_master) AS objectCount FROM pragma_user_version',
    [],
  );
  if (!header || header.version < 0 || (header.version === 0 && header.objectCount > 0)) {
    throw new DatabaseOpenError('unreadable', 'The database has no valid user_version.');
  }
  return header.version;
}

/** Applies the pending `migrations` in one transaction. Writes nothing to a newer format. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const storedVersion = await readFormatVersion(connection);
  const currentVersion = migrations.length;
  if (storedVersion === currentVersion) return;
  if (storedVersion > currentVersion) {
    throw new DatabaseOpenError(
      'newerFormat',
      `Database format version ${storedVersion} is newer than the supported version ${currentVersion}.`,
    );
  }
  const statements = migrations.slice(storedVersion).flat();
  // After a failure the caller closes the connection, which rolls the open transaction back.
  for (const sql of ['BEGIN', ...statements, `PRAGMA user_version = ${currentVersion}`, 'COMMIT']) {
    await connection.getAllAsync(sql, []);
  }
}
