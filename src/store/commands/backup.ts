import type { LocalDate } from '@/domain/dates';

import type { DeviceStateKey } from '../device-state';
import type { Transaction } from '../transaction';

interface LastRestore {
  date: LocalDate;
  /** The snapshot of the records that the restore replaced. */
  snapshotFileName: string;
}

interface BackupState {
  lastBackupDate: LocalDate | null;
  /** The day of the last backup, restore or dismissal. The notice counts only later records. */
  noticeResetDate: LocalDate | null;
  /** Null if there is no restore to undo. */
  lastRestore: LastRestore | null;
  hasSnapshotFailed: boolean;
}

export const BACKUP_STATE: DeviceStateKey<BackupState> = {
  rowId: 'device/backup',
  defaultValue: {
    lastBackupDate: null,
    noticeResetDate: null,
    lastRestore: null,
    hasSnapshotFailed: false,
  },
};

/** For each unreferenced photo file, the id of the app launch that found it unreferenced. */
export const UNREFERENCED_PHOTOS_STATE: DeviceStateKey<Readonly<Record<string, string>>> = {
  rowId: 'device/unreferencedPhotos',
  defaultValue: {},
};

/** Photo files that a lost or damaged database may have referenced. They are never deleted. */
export const PRESERVED_PHOTOS_STATE: DeviceStateKey<readonly string[]> = {
  rowId: 'device/preservedPhotos',
  defaultValue: [],
};

export function updateBackupState(transaction: Transaction, changes: Partial<BackupState>): void {
  transaction.putDeviceState(BACKUP_STATE, {
    ...transaction.getDeviceState(BACKUP_STATE),
    ...changes,
  });
}
