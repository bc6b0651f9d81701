import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { DAILY_SNAPSHOT_COUNT, WEEKLY_SNAPSHOT_COUNT } from '@/domain/snapshots';
import { BACKUP_STATE } from '@/store/commands/backup';
import { useDeviceState } from '@/store/hooks';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';
import { SnapshotList } from './snapshot-list';
import { useRestore } from './use-restore';

export function SnapshotsScreen(): ReactNode {
  const { lastRestore } = useDeviceState(BACKUP_STATE);
  const { jobState, runJob } = useJob();
  const { previewSnapshot, restoreSheet } = useRestore(runJob);

  return (
    <Screen title="Snapshots">
      <Notice
        title={`The app keeps ${DAILY_SNAPSHOT_COUNT} daily and ${WEEKLY_SNAPSHOT_COUNT} weekly snapshots`}
        message="They stay on this device and go if the app is removed, so make a backup as well."
      />
      {/* Each restore or undo adds a snapshot and changes this key, which reloads the list. */}
      <SnapshotList
        key={lastRestore?.snapshotFileName}
        onSelect={(fileName) => previewSnapshot(fileName, 'snapshot')}
        status={<JobStatus state={jobState} />}
        emptyState={
          <EmptyState
            icon={History}
            title="No snapshots yet"
            message="Once you have records, the first is taken the next time you open the app."
          />
        }
      />
      {restoreSheet}
    </Screen>
  );
}
