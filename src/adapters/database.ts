import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '@/services/database';

import { DATABASE_NAME } from './database-name';
import { cacheStatements } from './statement-cache';

/** expo-sqlite's default directory, inside the document directory on iOS and Android. */
const DATABASE_DIRECTORY = 'SQLite';
const ARCHIVE_DIRECTORY = 'damaged-databases';

/** The main file is last, so an interrupted move never leaves a log beside a new database. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

function getDatabaseFile(suffix = ''): File {
  return new File(Paths.document, DATABASE_DIRECTORY, DATABASE_NAME + suffix);
}

async function archiveDatabase(): Promise<void> {
  const archive = new Directory(Paths.document, ARCHIVE_DIRECTORY, String(Date.now()));
  archive.create({ intermediates: true });
  for (const suffix of FILE_SUFFIXES) {
    const file = getDatabaseFile(suffix);
    if (file.exists) await file.move(new File(archive, file.name));
  }
}

export const databaseService: DatabaseService = {
  archiveDatabase,

  async openConnection() {
    // SQLite deletes the write-ahead log of a missing or empty database, and it can hold records.
    if (!getDatabaseFile().size && getDatabaseFile('-wal').size) await archiveDatabase();
    return cacheStatements(await openDatabaseAsync(DATABASE_NAME));
  },
};
