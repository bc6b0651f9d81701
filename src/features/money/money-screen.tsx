import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, type ReactNode } from 'react';

import { listMoneyEntries } from '@/domain/money-records';
import { useActiveFlock } from '@/store/hooks';
import { Button } from '@/ui/button';
import { SectionHeading } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListScreen } from '@/ui/list-screen';

import { useOpenScreen } from '../common/use-open-screen';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { AdBanner } from '../premium/ad-banner';
import { ExpenseCard, TransferCard } from './entry-cards';
import { PeriodSummary } from './period-summary';
import { useMoneyRecords } from './use-money-records';

function FlockMoney({ flockId }: { flockId: string }): ReactNode {
  const openScreen = useOpenScreen();
  const records = useMoneyRecords(flockId);
  const entries = useMemo(() => listMoneyEntries(records), [records]);
  const hasEntries = entries.length > 0;
  return (
    <ListScreen
      title="Money"
      action={<Button label="Add expense" icon={Plus} onPress={() => openScreen('/expense/new')} />}
      header={
        <>
          <Button
            label="Add sale or gift"
            variant="secondary"
            icon={Plus}
            onPress={() => openScreen('/egg-transfer/new')}
          />
          <PeriodSummary flockId={flockId} records={records} />
          {hasEntries && <SectionHeading>All expenses, sales and gifts</SectionHeading>}
        </>
      }
      items={entries}
      renderItem={(entry) =>
        'kind' in entry ? <TransferCard transfer={entry} /> : <ExpenseCard expense={entry} />
      }
      emptyState={
        <EmptyState
          icon={Wallet}
          title="No expenses or sales yet"
          message="Add bedding, vet bills and the eggs you sell or give away. Bags from Feed are counted for you."
        />
      }
      footer={<AdBanner />}
    />
  );
}

export function MoneyScreen(): ReactNode {
  const flock = useActiveFlock();
  return flock ? <FlockMoney flockId={flock.id} /> : <NoFlockScreen title="Money" />;
}
