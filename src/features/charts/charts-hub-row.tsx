import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';

import { getTrailingRange } from '@/domain/dates';
import { countEggs } from '@/domain/eggs';
import { DAYS_PER_WEEK } from '@/domain/months';
import { useDays } from '@/store/hooks';
import { formatCount } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';

export function ChartsHubRow({ flockId }: { flockId: string }): ReactNode {
  const openScreen = useOpenScreen();
  const entries = useDays('eggDays', {
    flockId,
    range: getTrailingRange(useToday(), DAYS_PER_WEEK),
  });
  const total = entries.length === 0 ? 'Nothing logged' : formatCount(countEggs(entries), 'egg');
  return (
    <ListRow
      icon={ChartColumn}
      title="Charts"
      subtitle={`${total} in the last ${DAYS_PER_WEEK} days`}
      onPress={() => openScreen('/charts')}
    />
  );
}
