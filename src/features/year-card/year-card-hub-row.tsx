import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { getYear } from '@/domain/dates';
import { useIsPremium } from '@/store/hooks';
import { ListRow } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';

export function YearCardHubRow(): ReactNode {
  const openScreen = useOpenScreen();
  const isPremium = useIsPremium();
  const year = getYear(useToday());
  return (
    <ListRow
      icon={isPremium ? Award : Lock}
      title="Year card"
      subtitle={isPremium ? `${year} so far, or an earlier year` : 'Locked: comes with Premium'}
      onPress={() => openScreen('/year-card')}
    />
  );
}
