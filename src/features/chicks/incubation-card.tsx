import type { ReactNode } from 'react';

import { getOffspringBreed } from '@/domain/chicks';
import type { Incubation } from '@/domain/schemas/chicks';
import { formatDate } from '@/ui/format';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { CARD_ILLUSTRATION_SIZE, ChickRecordCard } from './chick-record-card';
import { formatIncubationStatus, formatIncubationTitle } from './chick-text';
import { IncubationRing } from './incubation-ring';

export function IncubationCard({ incubation }: { incubation: Incubation }): ReactNode {
  const today = useToday();
  const openScreen = useOpenScreen();
  return (
    <ChickRecordCard
      illustration={<IncubationRing incubation={incubation} size={CARD_ILLUSTRATION_SIZE} />}
      title={formatIncubationTitle(incubation)}
      breed={getOffspringBreed(incubation)}
      dateText={`Set ${formatDate(incubation.setOn)}`}
      status={formatIncubationStatus(incubation, today)}
      tone={incubation.endedOn === null ? 'success' : 'neutral'}
      onPress={() => openScreen(`/incubation/${incubation.id}`)}
    />
  );
}
