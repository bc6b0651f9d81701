import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import type { Job } from '@/domain/job';
import { useServices } from '@/services/services';
import { useStore } from '@/store/hooks';
import { ListRow } from '@/ui/list-row';

import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';

const JOB_MESSAGES = { progressLabel: 'Exporting', failureTitle: 'The export wasn’t made' };

export function ExportRow(): ReactNode {
  const store = useStore();
  const { files } = useServices();
  const { jobState, runJob } = useJob();

  async function exportRecords(job: Job): Promise<void> {
    const { exportCsv } = await import('./export-csv');
    await exportCsv(store, files, job);
  }

  return (
    <>
      <ListRow
        title="Export CSV"
        subtitle="A file for each kind of record"
        icon={FileSpreadsheet}
        disabled={jobState.status === 'running'}
        onPress={() => runJob(JOB_MESSAGES, exportRecords)}
      />
      <JobStatus state={jobState} />
    </>
  );
}
