import BirdIcon from 'lucide-react-native/icons/bird';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { getRemainingBirdCapacity, isInCare } from '@/domain/birds';
import { BIRD_STATUS_LABELS, type Bird } from '@/domain/schemas/bird';
import type { Flock } from '@/domain/schemas/flock';
import { normalizeName } from '@/domain/text';
import { useActiveFlock, useIsPremium, useRecords } from '@/store/hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Input } from '@/ui/form/input';
import { ListScreen } from '@/ui/list-screen';
import { Text } from '@/ui/text';

import { useOpenScreen } from '../common/use-open-screen';
import { FlockSwitcher } from '../flocks/flock-switcher';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { AdBanner } from '../premium/ad-banner';
import { BirdCard } from './bird-card';
import { CareMeter } from './care-meter';
import { formatBreed } from './format-breed';
import { FormerBirdsLink } from './former-birds-screen';

const MIN_SEARCHABLE_BIRD_COUNT = 12;

function matchesQuery(bird: Bird, query: string): boolean {
  const searchedTexts = [bird.name, formatBreed(bird) ?? '', BIRD_STATUS_LABELS[bird.status]];
  return searchedTexts.some((text) => normalizeName(text).includes(normalizeName(query)));
}

function BirdList({ flock }: { flock: Flock }): ReactNode {
  const openScreen = useOpenScreen();
  const allBirds = useRecords('birds');
  const hasCapacity = getRemainingBirdCapacity(allBirds, useIsPremium()) > 0;
  const [query, setQuery] = useState('');
  const birds = allBirds.filter((bird) => bird.flockId === flock.id && isInCare(bird.status));

  function openNewBird(): void {
    openScreen(hasCapacity ? '/birds/new/edit' : '/upgrade');
  }

  return (
    <ListScreen
      title="Flock"
      navigationControl={<FlockSwitcher activeFlock={flock} />}
      action={<Button label="Add bird" icon={Plus} onPress={openNewBird} />}
      header={
        <>
          <CareMeter />
          {(birds.length >= MIN_SEARCHABLE_BIRD_COUNT || query !== '') && (
            <Input
              label="Find a bird"
              placeholder="Find by name, breed or status"
              autoCorrect={false}
              enterKeyHint="search"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
      items={query ? birds.filter((bird) => matchesQuery(bird, query)) : birds}
      renderItem={(bird) => <BirdCard bird={bird} />}
      emptyState={
        query ? (
          <Text color="textMuted">No bird in this flock matches. Try fewer letters.</Text>
        ) : (
          <EmptyState
            icon={BirdIcon}
            title="No birds here yet"
            message="A name is enough to start. Then you can see who lays what."
            action={{ label: 'Add your first hen', onPress: openNewBird }}
          />
        )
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

export function BirdListScreen(): ReactNode {
  const flock = useActiveFlock();
  if (!flock) return <NoFlockScreen title="Flock" navigationControl={null} />;
  // The key resets the search text and the scroll position when the active flock changes.
  return <BirdList key={flock.id} flock={flock} />;
}
