import type { Dataset } from '@/domain/dataset';

export const BACKUP_FORMAT = 'poultry-flock-tracker-backup';

/** Increment this when a list or field is added, so that an older app refuses to drop it. */
export const BACKUP_VERSION = 1;

export const JSON_ENTRY_NAME = 'backup.json';
export const PHOTO_ENTRY_PREFIX = 'photos/';

export const MAX_JSON_BYTES = 100 * 1024 ** 2;
export const MAX_UNPACKED_BYTES = 2 * 1024 ** 3;

/** The content of a backup's JSON. */
export interface BackupDocument {
  /** An ISO timestamp. */
  createdAt: string;
  dataset: Dataset;
  /** The photos that `dataset` references and the backup does not contain. */
  omittedPhotos: readonly string[];
}
