import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { getYear, getYearRange } from '@/domain/dates';
import { summarizeMoney, type MoneySummary } from '@/domain/money-summary';
import { useSettings } from '@/store/hooks';
import { formatMoney } from '@/ui/format';
import { ListCard } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { useMoneyRecords } from './use-money-records';

function describeYear({ spentMinor, earnedMinor, currency }: MoneySummary): string {
  if (spentMinor === 0 && earnedMinor === 0) return 'Nothing spent or earned this year';
  return `${formatMoney(spentMinor, currency)} spent, ${formatMoney(earnedMinor, currency)} earned this year`;
}

export function MoneyHubRow({ flockId }: { flockId: string }): ReactNode {
  const openScreen = useOpenScreen();
  const records = useMoneyRecords(flockId);
  const { currency } = useSettings();
  const yearRange = getYearRange(getYear(useToday()));
  return (
    <ListCard
      icon={Wallet}
      title="Money"
      subtitle={describeYear(summarizeMoney(records, yearRange, currency))}
      onPress={() => openScreen('/money')}
    />
  );
}
