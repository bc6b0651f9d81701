import { DAY_TABLES, RECORD_TABLES, type Dataset } from '@/domain/dataset';
import { getToday } from '@/domain/dates';
import type { Settings } from '@/domain/schemas/settings';

import { LAST_IMPORT_STATE } from '../last-import';
import type { Transaction } from '../transaction';
import { PRESERVED_PHOTOS_STATE, updateBackupState } from './backup';
import { initializeInstall } from './initialize';

/** Replaces every record and setting with the validated `dataset`. Premium is unchanged. */
export function replaceDataset(transaction: Transaction, dataset: Dataset): void {
  for (const table of RECORD_TABLES) {
    transaction.clearTable(table);
    for (const record of dataset[table]) transaction.putRecord(table, record);
  }
  for (const table of DAY_TABLES) {
    transaction.clearTable(table);
    transaction.putDays(table, dataset[table]);
  }
  transaction.putSettings(dataset.settings);
  // Undoing an earlier import would now change unrelated records.
  transaction.putDeviceState(LAST_IMPORT_STATE, null);
}

export interface RestoreInput {
  dataset: Dataset;
  /** The snapshot of the records that `dataset` replaces. */
  snapshotFileName: string;
}

export function restoreDataset(
  transaction: Transaction,
  { dataset, snapshotFileName }: RestoreInput,
): void {
  const date = getToday();
  replaceDataset(transaction, dataset);
  updateBackupState(transaction, {
    lastRestore: { date, snapshotFileName },
    noticeResetDate: date,
  });
}

export function revertDataset(transaction: Transaction, { dataset }: RestoreInput): void {
  replaceDataset(transaction, dataset);
  updateBackupState(transaction, { lastRestore: null });
}

interface RecoveryInput {
  /** Null starts with no records. */
  dataset: Dataset | null;
  /** Every photo file on the device. */
  photoNames: readonly string[];
  regionSettings: Partial<Settings>;
}

/** Fills the new database that replaces a lost or damaged one. */
export function recoverDataset(transaction: Transaction, input: RecoveryInput): void {
  if (input.dataset) replaceDataset(transaction, input.dataset);
  initializeInstall(transaction, input.regionSettings);
  transaction.putDeviceState(PRESERVED_PHOTOS_STATE, input.photoNames);
}
