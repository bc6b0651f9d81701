import type { Dataset } from '@/domain/dataset';
import { getToday } from '@/domain/dates';
import type { Job } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import {
  getSnapshotFileName,
  parseSnapshotFileNames,
  type Snapshot,
  type SnapshotKind,
} from '@/domain/snapshots';
import { writeStream } from '@/formats/byte-stream';
import { readBackup, type Backup } from '@/formats/backup/read-backup';
import {
  readSnapshotManifest,
  streamSnapshot,
  type SnapshotManifest,
} from '@/formats/backup/snapshot-format';
import type { FileService } from '@/services/files';
import { createId } from '@/store/create-id';

export interface SnapshotDetails extends Snapshot {
  /** Null if the file is damaged. */
  manifest: SnapshotManifest | null;
}

/** Resolves to the snapshot's file name. */
export async function writeSnapshot(
  files: FileService,
  dataset: Dataset,
  kind: SnapshotKind,
  job: Job,
): Promise<string> {
  const fileName = getSnapshotFileName(getToday(), createId(), kind);
  await writeStream(streamSnapshot(dataset, job), await files.createFile('snapshots', fileName));
  return fileName;
}

export async function readSnapshot(
  files: FileService,
  fileName: string,
  job: Job,
): Promise<Backup> {
  const file = await files.openFile('snapshots', fileName);
  if (!file) throw new Refusal('notFound', 'That snapshot is no longer on this device.');
  return readBackup(file, job);
}

/** Lists the snapshots, newest first. */
export async function listSnapshots(files: FileService): Promise<Snapshot[]> {
  return parseSnapshotFileNames(await files.listFileNames('snapshots'));
}

export async function listSnapshotDetails(files: FileService): Promise<SnapshotDetails[]> {
  const details: SnapshotDetails[] = [];
  for (const snapshot of await listSnapshots(files)) {
    const file = await files.openFile('snapshots', snapshot.fileName);
    if (file) details.push({ ...snapshot, manifest: await readSnapshotManifest(file) });
  }
  return details;
}
