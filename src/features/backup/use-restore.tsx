import { useState, type ReactNode } from 'react';

import { createJobStage, type Job } from '@/domain/job';
import type { Backup } from '@/formats/backup/read-backup';
import { useServices } from '@/services/services';
import { BACKUP_STATE } from '@/store/commands/backup';
import { useStore } from '@/store/hooks';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';
import { readSnapshot, restoreBackup, undoRestore } from './operations';
import { RestoreSheet } from './restore-sheet';
import {
  RESTORE_FAILURE_TITLE,
  useRestorePreview,
  type RestorePreviewer,
  type RunJob,
} from './use-restore-preview';

const UNDO_MESSAGES = {
  progressLabel: 'Bringing your records back',
  failureTitle: RESTORE_FAILURE_TITLE,
};

interface Restorer extends Pick<RestorePreviewer, 'previewFile' | 'previewSnapshot'> {
  /** The open preview or the progress of an undo, which the caller renders. */
  restoreSheet: ReactNode;
}

/** Previews a backup or snapshot, restores it into the open store, and offers to undo that. */
export function useRestore(runJob: RunJob): Restorer {
  const store = useStore();
  const { files } = useServices();
  const showToast = useToast();
  const { preview, closePreview, ...previewer } = useRestorePreview(runJob, store);
  const { jobState: undoState, runJob: runUndoJob } = useJob();
  const [isUndoOpen, setIsUndoOpen] = useState(false);

  async function applyBackup(backup: Backup, job: Job): Promise<void> {
    await restoreBackup({ store, files }, backup, job);
    const action = { label: 'Undo', onPress: () => runUndoJob(UNDO_MESSAGES, undoWithoutPreview) };
    showToast({ message: 'Records restored', action });
  }

  async function applyUndo(snapshot: Backup, job: Job): Promise<void> {
    await undoRestore({ store, files }, snapshot, job);
    showToast({ message: 'Restore undone' });
  }

  async function undoWithoutPreview(job: Job): Promise<void> {
    const fileName = store.getDeviceState(BACKUP_STATE).lastRestore?.snapshotFileName;
    if (!fileName) return;
    setIsUndoOpen(true);
    const snapshot = await readSnapshot(files, fileName, createJobStage(job, 0, 0.5));
    await applyUndo(snapshot, createJobStage(job, 0.5, 1));
    setIsUndoOpen(false);
  }

  function closeUndo(): void {
    if (undoState.status === 'running') undoState.cancel();
    setIsUndoOpen(false);
  }

  function renderSheet(): ReactNode {
    if (preview) {
      const apply = preview.source === 'undo' ? applyUndo : applyBackup;
      return (
        <RestoreSheet
          preview={preview}
          onConfirm={(job) => apply(preview.backup, job)}
          onClose={closePreview}
        />
      );
    }
    if (!isUndoOpen || undoState.status === 'idle') return null;
    return (
      <Sheet title="Undoing the restore" onClose={closeUndo}>
        <JobStatus state={undoState} />
      </Sheet>
    );
  }

  return { ...previewer, restoreSheet: renderSheet() };
}
