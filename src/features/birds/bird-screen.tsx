import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRecord } from '@/store/hooks';
import { Screen } from '@/ui/screen';

import { BirdLayingCard } from '../charts/bird-laying-card';
import { EditButton } from '../common/edit-button';
import { MissingRecordScreen } from '../common/missing-record-screen';
import { BirdCareCards } from '../health/bird-care-cards';
import { HistoryCard } from './history-card';
import { ProfileCard } from './profile-card';
import { WeightsCard } from './weights-card';

export function BirdScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bird = useRecord('birds', id);
  if (!bird) return <MissingRecordScreen />;
  return (
    <Screen title={bird.name} action={<EditButton editorPath={`/birds/${id}/edit`} />}>
      <ProfileCard bird={bird} />
      <BirdLayingCard bird={bird} />
      <BirdCareCards bird={bird} />
      <WeightsCard bird={bird} />
      <HistoryCard bird={bird} />
    </Screen>
  );
}
