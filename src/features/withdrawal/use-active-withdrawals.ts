import { useMemo } from 'react';

import type { LocalDate } from '@/domain/dates';
import { listActiveWithdrawals, type Withdrawal } from '@/domain/withdrawal';
import { useRecords } from '@/store/hooks';

/** Returns the withdrawals that affect eggs laid on `date` in `flockId`, or in any flock. */
export function useActiveWithdrawals(date: LocalDate, flockId?: string): readonly Withdrawal[] {
  const healthEvents = useRecords('healthEvents');
  const birds = useRecords('birds');
  return useMemo(
    () => listActiveWithdrawals({ healthEvents, birds }, date, flockId),
    [healthEvents, birds, date, flockId],
  );
}
