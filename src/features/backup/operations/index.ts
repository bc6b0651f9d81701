// Imported statically, not with `import()`, so that a browser that has gone offline can back up.
export { readBackup } from '@/formats/backup/read-backup';

export { createBackup } from './create-backup';
export { runDailyMaintenance } from './daily-maintenance';
export { restoreBackup, undoRestore } from './restore-backup';
export { countMissingPhotos, restoreWithPhotos } from './restore-photos';
export { listSnapshotDetails, readSnapshot, type SnapshotDetails } from './snapshot-files';
