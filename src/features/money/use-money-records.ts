import { useMemo } from 'react';

import type { MoneyRecords } from '@/domain/money-records';
import { useRecords } from '@/store/hooks';

export function useMoneyRecords(flockId: string): MoneyRecords {
  const feedBags = useRecords('feedBags');
  const expenses = useRecords('expenses');
  const eggTransfers = useRecords('eggTransfers');
  return useMemo(() => {
    const isInFlock = (record: { flockId: string }): boolean => record.flockId === flockId;
    return {
      feedBags: feedBags.filter(isInFlock),
      expenses: expenses.filter(isInFlock),
      eggTransfers: eggTransfers.filter(isInFlock),
    };
  }, [feedBags, expenses, eggTransfers, flockId]);
}
