export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the store uses. */
export interface SqlConnection {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type QueryRunner = Pick<SqlConnection, 'getAllAsync'>;

export type DatabaseOpenFailure = 'unreadable' | 'missing' | 'newerFormat' | 'openElsewhere';

export class DatabaseOpenError extends Error {
  readonly failure: DatabaseOpenFailure;

  constructor(failure: DatabaseOpenFailure, message: string) {
    super(message);
    this.name = 'DatabaseOpenError';
    this.failure = failure;
  }
}

export interface DatabaseService {
  /** Opens the database file, and creates it if there is none. */
  openConnection(): Promise<SqlConnection>;
  /** Sets the closed database aside without deleting it. The next connection opens a new one. */
  archiveDatabase(): Promise<void>;
}
