import Plus from 'lucide-react-native/icons/plus';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';

import { isFinishedBag, listOpenBags } from '@/domain/feed';
import { useActiveFlock } from '@/store/hooks';
import { Button } from '@/ui/button';
import { SectionHeading } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListScreen } from '@/ui/list-screen';

import { useOpenScreen } from '../common/use-open-screen';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { AdBanner } from '../premium/ad-banner';
import { FinishedBagCard } from './finished-bag-card';
import { OpenBagCard } from './open-bag-card';
import { RunningCostCard } from './running-cost-card';
import { useFlockBags } from './use-flock-bags';

function FlockFeed({ flockId }: { flockId: string }): ReactNode {
  const openScreen = useOpenScreen();
  const bags = useFlockBags(flockId);
  const openBags = listOpenBags(bags);
  const finishedBags = bags.filter(isFinishedBag);
  const hasBags = bags.length > 0;
  const openEditor = (): void => openScreen('/feed-bag/new');

  return (
    <ListScreen
      title="Feed"
      action={<Button label="Add bag" icon={Plus} onPress={openEditor} />}
      header={
        hasBags && (
          <>
            {openBags.map((bag) => (
              <OpenBagCard key={bag.id} bag={bag} bags={bags} />
            ))}
            <RunningCostCard flockId={flockId} bags={bags} />
            {finishedBags.length > 0 && <SectionHeading>Finished bags</SectionHeading>}
          </>
        )
      }
      items={finishedBags}
      renderItem={(bag) => <FinishedBagCard bag={bag} bags={bags} />}
      emptyState={
        hasBags ? null : (
          <EmptyState
            icon={Wheat}
            title="No feed bags yet"
            message="Add each bag as you open it to see how long feed lasts and what an egg costs."
            action={{ label: 'Add your first bag', onPress: openEditor }}
          />
        )
      }
      footer={<AdBanner />}
    />
  );
}

export function FeedScreen(): ReactNode {
  const flock = useActiveFlock();
  return flock ? <FlockFeed flockId={flock.id} /> : <NoFlockScreen title="Feed" />;
}
