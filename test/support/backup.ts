import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createJob, JobCancelledError, type Job } from '@/domain/job';
import {
  createBackup,
  readBackup,
  readSnapshot,
  restoreBackup,
  undoRestore,
} from '@/features/backup/operations';
import { BACKUP_STATE } from '@/store/commands/backup';
import { addBird } from '@/store/commands/birds';

import { createNodeFileService } from '../../scripts/node-files';
import { createMemoryFile } from './spreadsheets';
import { createTemporaryDirectory, executeOrThrow, openInitializedStore } from './store';

/** Creates a fresh install with its own store and storage directories. */
export async function createInstall() {
  const directory = createTemporaryDirectory();
  return { ...(await openInitializedStore()), directory, files: createNodeFileService(directory) };
}
export type Install = Awaited<ReturnType<typeof createInstall>>;

export async function writePhoto({ files }: Install, name: string, content: string | Buffer) {
  const writer = await files.createFile('photos', name);
  await writer.write(Buffer.from(content));
  await writer.close();
}

export function readPhoto({ directory }: Install, name: string) {
  return readFileSync(join(directory, 'photos', name), 'latin1');
}

export async function addBirdWithPhoto(install: Install, photoUri: string, content: string) {
  await writePhoto(install, photoUri, content);
  return executeOrThrow(install.store, addBird, {
    flockId: install.flockId,
    name: 'Hazel',
    photoUri,
  });
}

export async function createBackupBytes(install: Install) {
  const { fileName } = await createBackup(install, createJob());
  return readFileSync(join(install.directory, 'exports', fileName));
}

export function readBackupBytes(content: Uint8Array | string) {
  return readBackup(createMemoryFile(content), createJob());
}

/** Backs up `source` and restores that file into `target`. */
export async function transferRecords(source: Install, target: Install, job = createJob()) {
  await restoreBackup(target, await readBackupBytes(await createBackupBytes(source)), job);
}

export async function undoLastRestore(install: Install) {
  const { snapshotFileName } = install.store.getDeviceState(BACKUP_STATE).lastRestore;
  const snapshot = await readSnapshot(install.files, snapshotFileName, createJob());
  await undoRestore(install, snapshot, createJob());
}

/** Creates a job that calls `onStep` at each progress report, with the report's index. */
export function createObservedJob(onStep: (stepIndex: number) => unknown): Job {
  let stepIndex = 0;
  return { reportProgress: async () => void (await onStep(stepIndex++)) };
}

export function createJobCancelledAt(cancelledStepIndex: number) {
  return createObservedJob((stepIndex) => {
    if (stepIndex >= cancelledStepIndex) throw new JobCancelledError();
  });
}
