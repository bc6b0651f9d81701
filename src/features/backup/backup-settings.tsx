import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { canUndoRestore } from '@/domain/snapshots';
import { BACKUP_STATE } from '@/store/commands/backup';
import { useDeviceState } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatDate } from '@/ui/format';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { useToday } from '@/ui/use-today';

import { JobStatus } from '../common/job-status';
import { useJob } from '../common/use-job';
import { useOpenScreen } from '../common/use-open-screen';
import { useRestore } from './use-restore';
import { useShareBackup } from './use-share-backup';

const BACKUP_MESSAGES = { progressLabel: 'Backing up', failureTitle: 'The backup wasn’t made' };

export function BackupSettings(): ReactNode {
  const today = useToday();
  const openScreen = useOpenScreen();
  const { lastBackupDate, lastRestore, hasSnapshotFailed } = useDeviceState(BACKUP_STATE);
  const { jobState, runJob } = useJob();
  const shareBackup = useShareBackup();
  const { previewFile, previewSnapshot, restoreSheet } = useRestore(runJob);
  const isRunning = jobState.status === 'running';
  const lastBackupText =
    lastBackupDate && (lastBackupDate === today ? 'today' : formatDate(lastBackupDate));

  return (
    <Card title="Backup">
      <ListRow
        icon={lastBackupText ? ShieldCheck : ShieldAlert}
        title={lastBackupText ? `Last backup: ${lastBackupText}` : 'No backup made yet'}
        subtitle="One file with every record and photo. Keep it somewhere other than this device."
      />
      <Row wrap>
        <Button
          label="Back up"
          icon={Share}
          disabled={isRunning}
          style={styles.button}
          onPress={() => runJob(BACKUP_MESSAGES, shareBackup)}
        />
        <Button
          label="Restore backup"
          variant="secondary"
          disabled={isRunning}
          style={styles.button}
          onPress={previewFile}
        />
      </Row>
      <JobStatus state={jobState} />
      {lastRestore && canUndoRestore(lastRestore.date, today) && (
        <Notice
          title={`Restored on ${formatDate(lastRestore.date)}`}
          message="You can still go back to the records you had before."
          actions={[
            {
              label: 'Undo restore',
              onPress: () => previewSnapshot(lastRestore.snapshotFileName, 'undo'),
            },
          ]}
        />
      )}
      {hasSnapshotFailed && (
        <Notice
          tone="warning"
          title="The last automatic snapshot didn’t finish"
          message="The device may be out of space. The app tries again each time you open it."
        />
      )}
      <ListRow
        icon={History}
        title="Snapshots"
        subtitle="Go back to an earlier day"
        onPress={() => openScreen('/snapshots')}
      />
      {restoreSheet}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
