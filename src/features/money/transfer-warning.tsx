import type { ReactNode } from 'react';

import type { DayKey } from '@/store/transaction';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';

import { useActiveWithdrawals } from '../withdrawal/use-active-withdrawals';
import { describeWithdrawals } from '../withdrawal/withdrawal-text';

const ADVICE = 'Only sell or give away eggs that you know came from other hens.';

/** Warns without blocking the save, because the eggs may come from untreated hens. */
export function TransferWarning({ flockId, date }: DayKey): ReactNode {
  const withdrawals = useActiveWithdrawals(date, flockId);
  if (withdrawals.length === 0) return null;
  return (
    <Column role="alert" aria-live="polite">
      <Notice
        tone="warning"
        title="This day is in an egg withdrawal"
        message={[...describeWithdrawals(withdrawals), ADVICE].join('. ')}
      />
    </Column>
  );
}
