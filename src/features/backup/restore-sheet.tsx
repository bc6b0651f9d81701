import type { ReactNode } from 'react';

import type { Job } from '@/domain/job';
import { RESTORE_UNDO_DAYS } from '@/domain/snapshots';
import { Button } from '@/ui/button';
import { formatCount } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';
import { SaveErrorNotice } from '../shell/save-error-notice';
import { ComparisonTable } from './comparison-table';
import { formatTimestamp } from './format-timestamp';
import { RESTORE_FAILURE_TITLE, type RestorePreview } from './use-restore-preview';

const TITLES: Record<RestorePreview['source'], string> = {
  file: 'Restore this backup?',
  snapshot: 'Restore this snapshot?',
  undo: 'Undo the restore?',
};

const RESTORE_MESSAGES = { progressLabel: 'Restoring', failureTitle: RESTORE_FAILURE_TITLE };

interface RestoreSheetProps {
  preview: RestorePreview;
  onConfirm(job: Job): Promise<void>;
  onClose(): void;
}

/** Stays open while the restore runs, so that nothing is entered into records about to be replaced. */
export function RestoreSheet({ preview, onConfirm, onClose }: RestoreSheetProps): ReactNode {
  const { source, backup, currentDataset, missingPhotoCount } = preview;
  const { jobState, runJob } = useJob();

  async function confirmAndClose(job: Job): Promise<void> {
    await onConfirm(job);
    onClose();
  }

  return (
    <Sheet title={TITLES[source]} onClose={onClose}>
      <Text>Your records as they were on {formatTimestamp(backup.createdAt)}.</Text>
      <ComparisonTable current={currentDataset} restored={backup.dataset} />
      {missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingPhotoCount, 'photo')} can’t be restored`}
          message="The records are all here. If you have a ZIP backup with the photos, choose that instead."
        />
      )}
      <Text variant="caption">
        {currentDataset
          ? `This replaces all records and settings. What you have now is kept as a snapshot for ${RESTORE_UNDO_DAYS} days, so you can go back.`
          : 'Nothing is deleted: a damaged database is set aside on this device.'}
      </Text>
      <JobStatus state={jobState} />
      {currentDataset && jobState.status === 'running' && <SaveErrorNotice />}
      {jobState.status !== 'running' && (
        <Button
          label="Replace my records"
          onPress={() => runJob(RESTORE_MESSAGES, confirmAndClose)}
        />
      )}
    </Sheet>
  );
}
