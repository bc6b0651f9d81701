import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactNode } from 'react';

import type { AwayPeriod } from '@/domain/schemas/egg-day';
import { Card } from '@/ui/card';
import { formatDateRange } from '@/ui/format';
import { ListRow } from '@/ui/list-row';

import { useOpenScreen } from '../common/use-open-screen';

export function AwayPeriodsCard({
  awayPeriods,
}: {
  awayPeriods: readonly AwayPeriod[];
}): ReactNode {
  const openScreen = useOpenScreen();
  if (awayPeriods.length === 0) return null;
  return (
    <Card title="Away">
      {awayPeriods.map((period) => (
        <ListRow
          key={period.id}
          icon={Luggage}
          title={formatDateRange(period)}
          subtitle="Left out of averages"
          onPress={() => openScreen(`/day-range/${period.id}`)}
        />
      ))}
    </Card>
  );
}
