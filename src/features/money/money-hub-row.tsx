import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { getYear, getYearRange } from '@/domain/dates';
import { summarizeMoney, type MoneySummary } from '@/domain/money-summary';
import { useSettings } from '@/store/hooks';
import { formatMoney } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { useMoneyRecords } from './use-money-records';

function describeTotals({ spentMinor, earnedMinor, currency }: MoneySummary): string {
  return `${formatMoney(spentMinor, currency)} spent, ${formatMoney(earnedMinor, currency)} earned`;
}

export function MoneyHubRow({ flockId }: { flockId: string }): ReactNode {
  const openScreen = useOpenScreen();
  const records = useMoneyRecords(flockId);
  const { currency } = useSettings();
  const year = getYear(useToday());
  const summary = summarizeMoney(records, getYearRange(year), currency);
  return (
    <ListRow
      icon={Wallet}
      title="Money"
      subtitle={`${year}: ${describeTotals(summary)}`}
      onPress={() => openScreen('/money')}
    />
  );
}
