import { useState } from 'react';

import type { Dataset } from '@/domain/dataset';
import { createJobStage, type Job } from '@/domain/job';
import type { Backup } from '@/formats/backup/read-backup';
import { useServices } from '@/services/services';
import { readDatasetInSteps } from '@/store/read-dataset';
import type { StoreReader } from '@/store/reader';

import type { useJob } from '../common/use-job';
import { countMissingPhotos, readBackup, readSnapshot } from './operations';

export const RESTORE_FAILURE_TITLE = 'Nothing was changed';

const CHECK_MESSAGES = {
  progressLabel: 'Checking the backup',
  failureTitle: RESTORE_FAILURE_TITLE,
};

export interface RestorePreview {
  source: 'file' | 'snapshot' | 'undo';
  backup: Backup;
  missingPhotoCount: number;
  /** The records that a restore would replace, or null if the database cannot be read. */
  currentDataset: Dataset | null;
}

export interface RestorePreviewer {
  preview: RestorePreview | null;
  previewFile(): Promise<void>;
  previewSnapshot(fileName: string, source: 'snapshot' | 'undo'): Promise<void>;
  closePreview(): void;
}

export type RunJob = ReturnType<typeof useJob>['runJob'];

/** Checks a picked file or a snapshot. `reader` is null if no store is open. */
export function useRestorePreview(runJob: RunJob, reader: StoreReader | null): RestorePreviewer {
  const { files } = useServices();
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  async function showPreview(
    source: RestorePreview['source'],
    backup: Backup,
    job: Job,
  ): Promise<void> {
    const missingPhotoCount = await countMissingPhotos(files, backup);
    const currentDataset = reader && (await readDatasetInSteps(reader, createJobStage(job, 1, 1)));
    setPreview({ source, backup, missingPhotoCount, currentDataset });
  }

  return {
    preview,
    closePreview: () => setPreview(null),

    previewFile: () =>
      runJob(CHECK_MESSAGES, async (job) => {
        const file = await files.pickFile();
        if (!file) return;
        await showPreview('file', await readBackup(file, job), job);
      }),

    previewSnapshot: (fileName, source) =>
      runJob({ ...CHECK_MESSAGES, progressLabel: 'Checking the snapshot' }, async (job) => {
        await showPreview(source, await readSnapshot(files, fileName, job), job);
      }),
  };
}
