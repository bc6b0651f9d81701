import type { ReactNode } from 'react';

import type { DayKey } from '@/store/transaction';
import { AlertNotice } from '@/ui/notice';

import { useActiveWithdrawals } from '../withdrawal/use-active-withdrawals';
import { describeWithdrawals } from '../withdrawal/withdrawal-text';

const ADVICE = 'Only sell or give away eggs that you know came from other hens.';

/** Warns without blocking the save, because the eggs may come from untreated hens. */
export function TransferWarning({ flockId, date }: DayKey): ReactNode {
  const withdrawals = useActiveWithdrawals(date, flockId);
  if (withdrawals.length === 0) return null;
  return (
    <AlertNotice
      title="This day is in an egg withdrawal"
      message={[...describeWithdrawals(withdrawals), ADVICE].join('. ')}
    />
  );
}
