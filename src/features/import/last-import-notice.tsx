import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useServices } from '@/services/services';
import { useDeviceState, useStore } from '@/store/hooks';
import { LAST_IMPORT_STATE } from '@/store/last-import';
import { useConfirmation } from '@/ui/confirmation/confirmation-provider';
import { formatDate } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/toast';

import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';
import { undoLastImport } from './commit-import';
import { UNDO_MESSAGES } from './job-messages';

export function LastImportNotice(): ReactNode {
  const store = useStore();
  const { files } = useServices();
  const lastImport = useDeviceState(LAST_IMPORT_STATE);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { jobState, runJob } = useJob();

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message:
        'The eggs and birds it added are removed, and the days it replaced come back. Anything you’ve logged since stays.',
      confirmLabel: 'Undo it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runJob(UNDO_MESSAGES, async (job) => {
      await undoLastImport(store, files, job);
      showToast({ message: UNDO_MESSAGES.successMessage });
    });
  }

  if (!lastImport) return null;
  return (
    <>
      <Notice
        icon={Undo2}
        title={`Last import: ${formatDate(lastImport.importedOn)}`}
        message={lastImport.sourceFileName}
        actions={[{ label: 'Undo import', onPress: confirmUndo }]}
      />
      <JobStatus state={jobState} />
    </>
  );
}
