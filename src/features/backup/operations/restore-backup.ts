import { createJobStage, type Job } from '@/domain/job';
import type { Backup } from '@/formats/backup/read-backup';
import { restoreDataset, revertDataset, type RestoreInput } from '@/store/commands/dataset';
import type { Command } from '@/store/open-store';
import { readDatasetInSteps, watchDataset } from '@/store/read-dataset';

import { runExclusively, type BackupContext } from './backup-context';
import { restoreWithPhotos } from './restore-photos';
import { writeSnapshot } from './snapshot-files';

/**
 * Writes a snapshot, then calls `replace` while that snapshot still equals the store. If a record
 * changes while the snapshot is written, it is written again, so that an undo loses nothing.
 */
async function replaceAfterSnapshot(
  { store, files }: BackupContext,
  job: Job,
  replace: (snapshotFileName: string) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const hasDatasetChanged = watchDataset(store);
    const dataset = await readDatasetInSteps(store, createJobStage(job, 0, 0.1));
    const fileName = await writeSnapshot(
      files,
      dataset,
      'beforeRestore',
      createJobStage(job, 0.1, 1),
    );
    await job.reportProgress(1);
    if (!hasDatasetChanged()) {
      await replace(fileName);
      return;
    }
    await files.deleteFile('snapshots', fileName);
  }
}

function replaceRecords(
  context: BackupContext,
  backup: Backup,
  command: Command<RestoreInput, void>,
  job: Job,
): Promise<void> {
  const { store, files } = context;
  const photoStageEnd = backup.photos.length > 0 ? 0.6 : 0;
  return runExclusively(store, () =>
    restoreWithPhotos(files, backup, createJobStage(job, 0, photoStageEnd), (dataset) =>
      replaceAfterSnapshot(context, createJobStage(job, photoStageEnd, 1), (snapshotFileName) =>
        store.execute(command, { dataset, snapshotFileName }),
      ),
    ),
  );
}

/** Replaces every record with those of `backup`, all or nothing. Resolves when they are on disk. */
export function restoreBackup(context: BackupContext, backup: Backup, job: Job): Promise<void> {
  return replaceRecords(context, backup, restoreDataset, job);
}

/** Returns to `snapshot`, from before the last restore. What it replaces also gets a snapshot. */
export function undoRestore(context: BackupContext, snapshot: Backup, job: Job): Promise<void> {
  return replaceRecords(context, snapshot, revertDataset, job);
}
