import Fence from 'lucide-react-native/icons/fence';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { countBirdsInCare } from '@/domain/birds';
import type { Flock } from '@/domain/schemas/flock';
import { useRecords, useSettings } from '@/store/hooks';
import { Button } from '@/ui/button';
import { formatCount, joinDetails } from '@/ui/format';
import { ListCard } from '@/ui/list-row';
import { ListScreen } from '@/ui/list-screen';

import { useFlockRecords } from '../common/use-flock-records';
import { useOpenScreen } from '../common/use-open-screen';
import { AdBanner } from '../premium/ad-banner';
import { NoFlockPrompt } from './no-flock-screen';

function FlockCard({ flock }: { flock: Flock }): ReactNode {
  const openScreen = useOpenScreen();
  const { activeFlockId } = useSettings();
  const birdCount = countBirdsInCare(useFlockRecords('birds', flock.id));
  return (
    <ListCard
      icon={Fence}
      title={flock.name}
      subtitle={joinDetails([
        formatCount(birdCount, 'bird'),
        flock.id === activeFlockId && 'Active flock',
      ])}
      onPress={() => openScreen(`/flocks/${flock.id}`)}
    />
  );
}

export function FlockListScreen(): ReactNode {
  const openScreen = useOpenScreen();
  const flocks = useRecords('flocks');
  return (
    <ListScreen
      title="Flocks"
      action={<Button label="Add flock" icon={Plus} onPress={() => openScreen('/flocks/new')} />}
      items={flocks}
      renderItem={(flock) => <FlockCard flock={flock} />}
      emptyState={<NoFlockPrompt />}
      footer={<AdBanner />}
    />
  );
}
