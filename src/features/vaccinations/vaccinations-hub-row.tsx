import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';

import { ListRow } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { usePendingDoses } from './use-pending-doses';
import { describeDose } from './vaccination-summary';

export function VaccinationsHubRow(): ReactNode {
  const openScreen = useOpenScreen();
  const today = useToday();
  const [nextDose] = usePendingDoses();
  return (
    <ListRow
      title="Vaccinations"
      subtitle={nextDose ? describeDose(nextDose, today) : 'No dose is due'}
      icon={Syringe}
      onPress={() => openScreen('/vaccinations')}
    />
  );
}
