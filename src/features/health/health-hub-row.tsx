import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { sortNewestFirst } from '@/domain/care-history';
import { getConditionLabel } from '@/domain/schemas/health-event';
import { useRecords } from '@/store/hooks';
import { formatDate } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { useActiveWithdrawals } from '../withdrawal/use-active-withdrawals';
import { describeWithdrawals } from '../withdrawal/withdrawal-text';

function useHealthSubtitle(): string {
  const warnings = describeWithdrawals(useActiveWithdrawals(useToday()));
  const [lastEvent] = sortNewestFirst(useRecords('healthEvents'));
  if (warnings.length > 1) return `${warnings.length} egg withdrawals are running`;
  if (warnings[0]) return warnings[0];
  if (!lastEvent) return 'Nothing noted yet';
  return `Last: ${getConditionLabel(lastEvent)}, ${formatDate(lastEvent.date)}`;
}

export function HealthHubRow(): ReactNode {
  const openScreen = useOpenScreen();
  const subtitle = useHealthSubtitle();
  return (
    <ListRow
      title="Health"
      subtitle={subtitle}
      icon={HeartPulse}
      onPress={() => openScreen('/health')}
    />
  );
}
