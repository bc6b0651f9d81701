import type { ReactNode } from 'react';

import { canLayOn, type Withdrawal } from '@/domain/withdrawal';
import { useRecords } from '@/store/hooks';
import type { DayKey } from '@/store/transaction';
import { useToday } from '@/ui/use-today';

import { DiscardNotice } from './discard-notice';
import { useActiveWithdrawals } from './use-active-withdrawals';

function isSameWithdrawal(first: Withdrawal, second: Withdrawal): boolean {
  return first.bird === second.bird && first.end === second.end;
}

/** Warns of the withdrawals on `date`, and of today's, since the egg button always logs today. */
export function WithdrawalNotice({ flockId, date }: DayKey): ReactNode {
  const today = useToday();
  const birds = useRecords('birds');
  const dateWithdrawals = useActiveWithdrawals(date, flockId);
  const todayOnlyWithdrawals = useActiveWithdrawals(today, flockId).filter(
    (withdrawal) => !dateWithdrawals.some((other) => isSameWithdrawal(withdrawal, other)),
  );
  return (
    <>
      <DiscardNotice
        testID="withdrawal-notice"
        withdrawals={dateWithdrawals}
        flockHenCount={birds.filter((bird) => canLayOn(bird, date, flockId)).length}
      />
      <DiscardNotice
        withdrawals={todayOnlyWithdrawals}
        message="This applies to today’s eggs. It began in this flock after the day shown."
      />
    </>
  );
}
