import { useMemo } from 'react';

import type { MoneyRecords } from '@/domain/money-records';

import { useFlockRecords } from '../common/use-flock-records';

export function useMoneyRecords(flockId: string): MoneyRecords {
  const feedBags = useFlockRecords('feedBags', flockId);
  const expenses = useFlockRecords('expenses', flockId);
  const eggTransfers = useFlockRecords('eggTransfers', flockId);
  return useMemo(() => ({ feedBags, expenses, eggTransfers }), [feedBags, expenses, eggTransfers]);
}
