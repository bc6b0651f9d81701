import Printer from 'lucide-react-native/icons/printer';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import type { Bird } from '@/domain/schemas/bird';
import type { Flock } from '@/domain/schemas/flock';
import { getReportFileName, type Report } from '@/formats/report/report';
import { renderReportHtml } from '@/formats/report/report-html';
import { useServices } from '@/services/services';
import { useRecords, useSettings } from '@/store/hooks';
import { Icon } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';
import { useCareRecords } from '../health/use-care-records';
import type { ReportContext } from './report-tables';
import { createBirdReport, createFlockReport } from './vet-reports';

const JOB_MESSAGES = {
  progressLabel: 'Preparing the history',
  failureTitle: 'The history couldn’t be prepared',
};

interface ReportCardProps {
  subjectName: string;
  createReport(context: ReportContext): Report;
}

function ReportCard({ subjectName, createReport }: ReportCardProps): ReactNode {
  const { printing } = useServices();
  const { jobState, runJob } = useJob();
  const { weightUnit } = useSettings();
  const today = useToday();
  const flocks = useRecords('flocks');
  const records = useCareRecords();

  function printReport(): Promise<void> {
    const report = createReport({ records, flocks, today, weightUnit });
    return printing.printDocument({
      html: renderReportHtml(report),
      fileName: getReportFileName(report, today),
    });
  }

  return (
    <>
      <ListCard
        title="For the vet"
        subtitle={
          jobState.status === 'running' ? jobState.label : `A printable history of ${subjectName}`
        }
        icon={Stethoscope}
        trailing={<Icon source={Printer} color="textMuted" />}
        onPress={() => runJob(JOB_MESSAGES, printReport)}
      />
      {jobState.status === 'failed' && <JobStatus state={jobState} />}
    </>
  );
}

export function BirdReportCard({ bird }: { bird: Bird }): ReactNode {
  return (
    <ReportCard
      subjectName={bird.name}
      createReport={(context) => createBirdReport(bird, context)}
    />
  );
}

export function FlockReportCard({ flock }: { flock: Flock }): ReactNode {
  return (
    <ReportCard
      subjectName={flock.name}
      createReport={(context) => createFlockReport(flock, context)}
    />
  );
}
