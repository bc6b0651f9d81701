import { addDays, getToday, toInstant } from '@/domain/dates';
import type { Job } from '@/domain/job';
import { listExpiredSnapshots } from '@/domain/snapshots';
import { yieldToEventLoop } from '@/domain/yield-to-event-loop';
import { createId } from '@/store/create-id';
import { hasRecords, readDatasetInSteps } from '@/store/read-dataset';

import { runExclusively, type BackupContext } from './backup-context';
import { deleteUnreferencedPhotos } from './photo-cleanup';
import { listSnapshots, writeSnapshot } from './snapshot-files';

const LAUNCH_ID = createId();

/** Yields after every step, not once a frame, so that a tap waits for one step at most. */
const BACKGROUND_JOB: Job = { reportProgress: yieldToEventLoop };

async function deleteExpiredFiles(context: BackupContext): Promise<void> {
  const { files } = context;
  const today = getToday();
  for (const { fileName } of listExpiredSnapshots(await listSnapshots(files), today)) {
    await files.deleteFile('snapshots', fileName);
  }
  await deleteUnreferencedPhotos(context, LAUNCH_ID);
}

/**
 * Takes today's automatic snapshot unless it exists, and deletes the files that are no longer
 * needed. A store without records gets no snapshot, so it never rotates a useful one out.
 */
export async function runDailyMaintenance(context: BackupContext): Promise<void> {
  const { store, files } = context;
  const today = getToday();
  const snapshots = await listSnapshots(files);
  if (snapshots.some(({ kind, date }) => kind === 'automatic' && date === today)) return;

  // This comes first because it frees space. Another app may still be reading a recent export.
  await files.deleteTemporaryFiles(toInstant(addDays(today, -1)));
  if (!hasRecords(store)) return;

  const dataset = await readDatasetInSteps(store, BACKGROUND_JOB);
  await writeSnapshot(files, dataset, 'automatic', BACKGROUND_JOB);
  await runExclusively(store, () => deleteExpiredFiles(context));
}
