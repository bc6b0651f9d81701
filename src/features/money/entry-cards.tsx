import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Receipt from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import {
  EXPENSE_CATEGORY_LABELS,
  TRANSFER_KIND_LABELS,
  type EggTransfer,
  type Expense,
} from '@/domain/schemas/money';
import { formatCount, formatDate, formatMoney, joinDetails } from '@/ui/format';
import { ListCard } from '@/ui/list-row';

import { useOpenScreen } from '../common/use-open-screen';
import { useActiveWithdrawals } from '../withdrawal/use-active-withdrawals';

const TRANSFER_ICONS = { sale: HandCoins, gift: Gift };

export function ExpenseCard({ expense }: { expense: Expense }): ReactNode {
  const openScreen = useOpenScreen();
  return (
    <ListCard
      icon={Receipt}
      title={EXPENSE_CATEGORY_LABELS[expense.category]}
      subtitle={joinDetails([formatDate(expense.date), expense.description])}
      value={formatMoney(expense.amountMinor, expense.currency)}
      trailing={null}
      onPress={() => openScreen(`/expense/${expense.id}`)}
    />
  );
}

export function TransferCard({ transfer }: { transfer: EggTransfer }): ReactNode {
  const { id, flockId, date, kind, eggCount, amountMinor, currency, recipient } = transfer;
  const openScreen = useOpenScreen();
  const hasWithdrawal = useActiveWithdrawals(date, flockId).length > 0;
  return (
    <ListCard
      icon={hasWithdrawal ? TriangleAlert : TRANSFER_ICONS[kind]}
      title={`${formatCount(eggCount, 'egg')} ${TRANSFER_KIND_LABELS[kind].toLowerCase()}`}
      subtitle={joinDetails([formatDate(date), recipient, hasWithdrawal && 'During a withdrawal'])}
      value={kind === 'sale' ? `+${formatMoney(amountMinor, currency)}` : undefined}
      trailing={null}
      onPress={() => openScreen(`/egg-transfer/${id}`)}
    />
  );
}
