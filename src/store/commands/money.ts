import type { EggTransfer, Expense } from '@/domain/schemas/money';

import type { Transaction } from '../transaction';
import { putValidRecord } from './records';
import { updateSettings } from './settings';

export function saveExpense(transaction: Transaction, expense: Expense): Expense {
  return putValidRecord(transaction, 'expenses', expense);
}

export function deleteExpense(transaction: Transaction, expenseId: string): void {
  transaction.deleteRecord('expenses', expenseId);
}

export function saveEggTransfer(transaction: Transaction, transfer: EggTransfer): EggTransfer {
  return putValidRecord(transaction, 'eggTransfers', transfer);
}

export function deleteEggTransfer(transaction: Transaction, transferId: string): void {
  transaction.deleteRecord('eggTransfers', transferId);
}

/** Stores `priceMinor` with the current currency, so that a change of currency cannot relabel it. */
export function setShopDozenPrice(transaction: Transaction, priceMinor: number | null): void {
  updateSettings(transaction, {
    shopDozenPriceMinor: priceMinor,
    shopDozenCurrency: priceMinor === null ? null : transaction.getSettings().currency,
  });
}
