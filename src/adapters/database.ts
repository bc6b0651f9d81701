import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '@/services/database';

import { DATABASE_NAME } from './database-name';

export const databaseService: DatabaseService = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
};
