import type { ReactNode } from 'react';
import type { DayKey } from '@/store/transaction';
// TODO: implement.
export function WithdrawalNotice(_props: DayKey): ReactNode {
  return null;
}
