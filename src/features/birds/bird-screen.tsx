import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useRecord } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';

import { BirdLayingCard } from '../charts/bird-laying-card';
import { MissingRecordScreen } from '../common/missing-record-screen';
import { useOpenScreen } from '../common/use-open-screen';
import { BirdCareCards } from '../health/bird-care-cards';
import { HistoryCard } from './history-card';
import { ProfileCard } from './profile-card';
import { WeightsCard } from './weights-card';

export function BirdScreen(): ReactNode {
  const openScreen = useOpenScreen();
  const { id } = useLocalSearchParams<{ id: string }>();
  const bird = useRecord('birds', id);
  if (!bird) return <MissingRecordScreen />;
  return (
    <Screen
      title={bird.name}
      action={
        <Button
          label="Edit"
          variant="secondary"
          icon={Pencil}
          onPress={() => openScreen(`/birds/${id}/edit`)}
        />
      }
    >
      <ProfileCard bird={bird} />
      <BirdLayingCard bird={bird} />
      <BirdCareCards bird={bird} />
      <WeightsCard bird={bird} />
      <HistoryCard bird={bird} />
    </Screen>
  );
}
