import BirdIcon from 'lucide-react-native/icons/bird';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { getRemainingBirdCapacity, isInCare } from '@/domain/birds';
import { useActiveFlock, useIsPremium, useRecords } from '@/store/hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListScreen } from '@/ui/list-screen';

import { useOpenScreen } from '../common/use-open-screen';
import { FlockSwitcher } from '../flocks/flock-switcher';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { AdBanner } from '../premium/ad-banner';
import { BirdCard } from './bird-card';
import { CareMeter } from './care-meter';
import { FormerBirdsLink } from './former-birds-link';

export function BirdListScreen(): ReactNode {
  const openScreen = useOpenScreen();
  const flock = useActiveFlock();
  const allBirds = useRecords('birds');
  const hasCapacity = getRemainingBirdCapacity(allBirds, useIsPremium()) > 0;
  if (!flock) return <NoFlockScreen title="Flock" navigationControl={null} />;

  function openNewBird(): void {
    openScreen(hasCapacity ? '/birds/new/edit' : '/upgrade');
  }

  return (
    <ListScreen
      // The key resets the scroll position when the active flock changes.
      key={flock.id}
      title="Flock"
      navigationControl={<FlockSwitcher activeFlock={flock} />}
      action={<Button label="Add bird" icon={Plus} onPress={openNewBird} />}
      header={<CareMeter />}
      items={allBirds.filter((bird) => bird.flockId === flock.id && isInCare(bird.status))}
      renderItem={(bird) => <BirdCard bird={bird} />}
      emptyState={
        <EmptyState
          icon={BirdIcon}
          title="No birds here yet"
          message="A name is enough to start. Then you can see who lays what."
          action={{ label: 'Add your first hen', onPress: openNewBird }}
        />
      }
      footer={
        <>
          <FormerBirdsLink />
          <AdBanner />
        </>
      }
    />
  );
}
