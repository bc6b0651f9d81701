import Bird from 'lucide-react-native/icons/bird';
import Egg from 'lucide-react-native/icons/egg';
import type { ReactNode } from 'react';

import { useServices } from '@/services/services';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';
import { useOpenScreen } from '../common/use-open-screen';
import { READ_MESSAGES } from './job-messages';
import { LastImportNotice } from './last-import-notice';
import { setPickedSpreadsheet } from './picked-spreadsheet';

export function ImportRows(): ReactNode {
  const { files } = useServices();
  const openScreen = useOpenScreen();
  const { jobState, runJob } = useJob();
  const isRunning = jobState.status === 'running';

  function pickSpreadsheet(previewPath: `/${string}`): Promise<void> {
    return runJob(READ_MESSAGES, async (job) => {
      const file = await files.pickFile();
      if (!file) return;
      const { readSpreadsheet } = await import('@/formats/spreadsheet/read-spreadsheet');
      setPickedSpreadsheet({ fileName: file.name, sheets: await readSpreadsheet(file, job) });
      openScreen(previewPath);
    });
  }

  return (
    <>
      <ListRow
        title="Import eggs"
        subtitle="From a CSV, TSV or Excel log"
        icon={Egg}
        disabled={isRunning}
        onPress={() => pickSpreadsheet('/import-eggs')}
      />
      <ListRow
        title="Import birds"
        subtitle="From a list of names"
        icon={Bird}
        disabled={isRunning}
        onPress={() => pickSpreadsheet('/import-birds')}
      />
      <Text variant="caption">You see a preview before an import changes anything.</Text>
      <JobStatus state={jobState} />
      <LastImportNotice />
    </>
  );
}
