import type { ReactNode } from 'react';

import { createJobStage, type Job } from '@/domain/job';
import { useServices } from '@/services/services';
import { BACKUP_STATE } from '@/store/commands/backup';
import { useStore } from '@/store/hooks';
import { useToast } from '@/ui/toast';

import { RestoreSheet } from './restore-sheet';
import {
  RESTORE_FAILURE_TITLE,
  useRestorePreview,
  type RestorePreview,
  type RestorePreviewer,
  type RunJob,
} from './use-restore-preview';

const UNDO_MESSAGES = { progressLabel: 'Undoing the restore', failureTitle: RESTORE_FAILURE_TITLE };

interface Restorer extends Pick<RestorePreviewer, 'previewFile' | 'previewSnapshot'> {
  /** The open preview, which the caller renders. */
  restoreSheet: ReactNode;
}

/** Previews a backup or snapshot, restores it into the open store, and offers to undo that. */
export function useRestore(runJob: RunJob): Restorer {
  const store = useStore();
  const { files } = useServices();
  const showToast = useToast();
  const { preview, closePreview, ...previewer } = useRestorePreview(runJob, store);

  async function applyPreview(
    { source, backup }: Pick<RestorePreview, 'source' | 'backup'>,
    job: Job,
  ): Promise<void> {
    const { restoreBackup, undoRestore } = await import('./operations');
    if (source === 'undo') {
      await undoRestore({ store, files }, backup, job);
      showToast({ message: 'Restore undone' });
    } else {
      await restoreBackup({ store, files }, backup, job);
      const action = { label: 'Undo', onPress: () => runJob(UNDO_MESSAGES, undoLastRestore) };
      showToast({ message: 'Records restored', action });
    }
  }

  async function undoLastRestore(job: Job): Promise<void> {
    const { lastRestore } = store.getDeviceState(BACKUP_STATE);
    if (!lastRestore) return;
    const { readSnapshot } = await import('./operations');
    const backup = await readSnapshot(
      files,
      lastRestore.snapshotFileName,
      createJobStage(job, 0, 0.5),
    );
    await applyPreview({ source: 'undo', backup }, createJobStage(job, 0.5, 1));
  }

  return {
    ...previewer,
    restoreSheet: preview && (
      <RestoreSheet
        preview={preview}
        onConfirm={(job) => applyPreview(preview, job)}
        onClose={closePreview}
      />
    ),
  };
}
