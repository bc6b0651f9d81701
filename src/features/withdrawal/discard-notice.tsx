import type { ReactNode } from 'react';

import type { Withdrawal } from '@/domain/withdrawal';
import { Notice } from '@/ui/notice';

import { useOpenScreen } from '../common/use-open-screen';
import { describeUncreditedRisk, describeWithdrawals } from './withdrawal-text';

interface DiscardNoticeProps {
  withdrawals: readonly Withdrawal[];
  /** The number of hens in the flock, when `withdrawals` all belong to one flock. */
  flockHenCount?: number;
  /** Defaults to the warning about uncredited eggs. */
  message?: string;
  testID?: string;
}

/** Says whose eggs to discard and through when. Renders nothing if `withdrawals` is empty. */
export function DiscardNotice({
  withdrawals,
  flockHenCount,
  message = describeUncreditedRisk(withdrawals),
  testID,
}: DiscardNoticeProps): ReactNode {
  const openScreen = useOpenScreen();
  if (withdrawals.length === 0) return null;

  const ongoingEventId = withdrawals.find(({ end }) => end === null)?.eventId;
  const lastDoseAction = {
    label: 'Set the last dose',
    onPress: () => openScreen(`/health-event/${ongoingEventId}`),
  };
  return (
    <Notice
      testID={testID}
      tone="warning"
      title={describeWithdrawals(withdrawals, flockHenCount).join('\n')}
      message={message}
      actions={ongoingEventId ? [lastDoseAction] : []}
    />
  );
}
