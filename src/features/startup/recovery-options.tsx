import { useState, type ReactNode } from 'react';

import type { Job } from '@/domain/job';
import type { Backup } from '@/formats/backup/read-backup';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { SectionHeading } from '@/ui/card';
import { useConfirmation } from '@/ui/confirmation/confirmation-provider';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { restoreWithPhotos } from '../backup/operations';
import { RestoreSheet } from '../backup/restore-sheet';
import { SnapshotList } from '../backup/snapshot-list';
import { useRestorePreview } from '../backup/use-restore-preview';
import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';
import type { StoreLoader } from './store-loader';

const START_EMPTY_CONFIRMATION = {
  title: 'Start with no records?',
  message:
    'The app opens empty. Your snapshots stay in Settings until newer ones take their place.',
  confirmLabel: 'Start empty',
  isDestructive: true,
};

const START_EMPTY_MESSAGES = { progressLabel: 'Starting', failureTitle: 'The app couldn’t start' };

/** The ways to replace a database that is unreadable or missing. */
export function RecoveryOptions({ storeLoader }: { storeLoader: StoreLoader }): ReactNode {
  const { files } = useServices();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { jobState, runJob } = useJob();
  const { preview, previewFile, previewSnapshot, closePreview } = useRestorePreview(runJob, null);
  const [isSnapshotSelected, setIsSnapshotSelected] = useState(false);
  const status = <JobStatus state={jobState} />;

  function selectSnapshot(fileName: string): void {
    setIsSnapshotSelected(true);
    void previewSnapshot(fileName, 'snapshot');
  }

  function selectFile(): void {
    setIsSnapshotSelected(false);
    void previewFile();
  }

  async function startEmpty(): Promise<void> {
    if (!(await requestConfirmation(START_EMPTY_CONFIRMATION))) return;
    setIsSnapshotSelected(false);
    await runJob(START_EMPTY_MESSAGES, () => storeLoader.recoverStore(null));
  }

  async function recoverFromBackup(backup: Backup, job: Job): Promise<void> {
    await restoreWithPhotos(files, backup, job, storeLoader.recoverStore);
    showToast({ message: 'Records restored' });
  }

  return (
    <>
      <SectionHeading>Go back to a snapshot</SectionHeading>
      <SnapshotList
        onSelect={selectSnapshot}
        status={isSnapshotSelected && status}
        emptyState={<Text variant="caption">There are no snapshots on this device.</Text>}
      />
      <SectionHeading>Other ways</SectionHeading>
      <Button label="Restore backup" variant="secondary" onPress={selectFile} />
      {!isSnapshotSelected && status}
      <Button label="Start with no records" variant="text" onPress={startEmpty} />
      {preview && (
        <RestoreSheet
          preview={preview}
          onConfirm={(job) => recoverFromBackup(preview.backup, job)}
          onClose={closePreview}
        />
      )}
    </>
  );
}
