import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useRecords } from '@/store/hooks';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/list-row';
import { ListScreen } from '@/ui/list-screen';

import { useOpenScreen } from '../common/use-open-screen';

export function FlockListScreen(): ReactNode {
  const openScreen = useOpenScreen();
  const flocks = useRecords('flocks');
  return (
    <ListScreen
      title="Flocks"
      action={<Button label="Add flock" icon={Plus} onPress={() => openScreen('/flocks/new')} />}
      items={flocks}
      renderItem={(flock) => (
        <ListCard title={flock.name} onPress={() => openScreen(`/flocks/${flock.id}`)} />
      )}
      emptyState={null}
    />
  );
}
