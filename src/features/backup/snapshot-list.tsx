import History from 'lucide-react-native/icons/history';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Fragment, useEffect, useState, type ReactNode } from 'react';

import { useServices } from '@/services/services';
import { formatCount, formatDate } from '@/ui/format';
import { ListCard } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { formatTimestamp } from './format-timestamp';
import { listSnapshotDetails, type SnapshotDetails } from './operations';

function describeSnapshot({ kind, manifest }: SnapshotDetails): string {
  if (!manifest) return 'This snapshot is damaged';
  const counts = `${formatCount(manifest.eggCount, 'egg')} · ${formatCount(manifest.birdCount, 'bird')}`;
  return kind === 'beforeRestore' ? `Before a restore · ${counts}` : counts;
}

interface SnapshotListProps {
  onSelect(fileName: string): void;
  /** The progress or failure of `onSelect`. It shows below the selected snapshot. */
  status: ReactNode;
  emptyState: ReactNode;
}

/** Lists the snapshots that exist when it mounts, newest first. */
export function SnapshotList({ onSelect, status, emptyState }: SnapshotListProps): ReactNode {
  const { files } = useServices();
  const [snapshots, setSnapshots] = useState<SnapshotDetails[] | 'loading' | 'failed'>('loading');
  const [selectedFileName, setSelectedFileName] = useState<string>();

  useEffect(() => {
    listSnapshotDetails(files).then(setSnapshots, () => setSnapshots('failed'));
  }, [files]);

  function selectSnapshot(fileName: string): void {
    setSelectedFileName(fileName);
    onSelect(fileName);
  }

  if (snapshots === 'loading') return <Text variant="caption">Looking for snapshots…</Text>;
  if (snapshots === 'failed') {
    return (
      <Notice
        tone="warning"
        title="The snapshots can’t be read"
        message="Close the app and open it again."
      />
    );
  }
  if (snapshots.length === 0) return emptyState;

  const statusFileName = selectedFileName ?? snapshots[0]?.fileName;
  return snapshots.map((snapshot) => (
    <Fragment key={snapshot.fileName}>
      <ListCard
        icon={snapshot.kind === 'beforeRestore' ? Undo2 : History}
        title={
          snapshot.manifest
            ? formatTimestamp(snapshot.manifest.createdAt)
            : formatDate(snapshot.date)
        }
        subtitle={describeSnapshot(snapshot)}
        onPress={() => selectSnapshot(snapshot.fileName)}
      />
      {snapshot.fileName === statusFileName && status}
    </Fragment>
  ));
}
