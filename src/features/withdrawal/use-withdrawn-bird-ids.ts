import { useMemo } from 'react';

import type { LocalDate } from '@/domain/dates';

import { useActiveWithdrawals } from './use-active-withdrawals';

export function useWithdrawnBirdIds(date: LocalDate): ReadonlySet<string> {
  const withdrawals = useActiveWithdrawals(date);
  return useMemo(() => new Set(withdrawals.flatMap(({ bird }) => bird?.id ?? [])), [withdrawals]);
}
