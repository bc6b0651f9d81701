// Screens load this module with `import()`, which keeps the ZIP library out of the launch bundle.
export { readBackup } from '@/formats/backup/read-backup';

export { createBackup } from './create-backup';
export { runDailyMaintenance } from './daily-maintenance';
export { restoreBackup, undoRestore } from './restore-backup';
export { countMissingPhotos, restoreWithPhotos } from './restore-photos';
export { listSnapshotDetails, readSnapshot } from './snapshot-files';
