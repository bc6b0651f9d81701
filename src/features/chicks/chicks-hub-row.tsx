import Egg from 'lucide-react-native/icons/egg';
import type { ReactNode } from 'react';

import { countBroodingChicks } from '@/domain/chicks';
import { listActiveIncubations } from '@/domain/incubation';
import { formatNumber, joinDetails } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { useFlockRecords } from '../common/use-flock-records';
import { useOpenScreen } from '../common/use-open-screen';
import { formatCountdown, formatIncubationTitle } from './chick-text';

export function ChicksHubRow({ flockId }: { flockId: string }): ReactNode {
  const today = useToday();
  const openScreen = useOpenScreen();
  const [nextHatch] = listActiveIncubations(useFlockRecords('incubations', flockId));
  const chickCount = countBroodingChicks(useFlockRecords('chickBatches', flockId));
  const summaries = [
    chickCount > 0 && `${formatNumber(chickCount)} in the brooder`,
    nextHatch && `${formatIncubationTitle(nextHatch)} due ${formatCountdown(nextHatch, today)}`,
  ];
  return (
    <ListRow
      title="Chicks"
      subtitle={joinDetails(summaries) || 'Nothing hatching or in the brooder'}
      icon={Egg}
      onPress={() => openScreen('/chicks')}
    />
  );
}
