import type { Dataset } from './dataset';
import { compareDates, type LocalDate } from './dates';
import type { EggTransfer, Expense } from './schemas/money';

export type MoneyRecords = Pick<Dataset, 'feedBags' | 'expenses' | 'eggTransfers'>;

/** Lists expenses, sales and gifts together, the newest first. */
export function listMoneyEntries(records: MoneyRecords): (Expense | EggTransfer)[] {
  return [...records.expenses, ...records.eggTransfers].sort(
    (first, second) => compareDates(second.date, first.date) || (first.id < second.id ? 1 : -1),
  );
}

/** Returns the date of the earliest record, or `today` if there is none. */
export function getFirstMoneyDate(records: MoneyRecords, today: LocalDate): LocalDate {
  const dates = [
    ...records.feedBags.map((bag) => bag.openedOn),
    ...records.expenses.map((expense) => expense.date),
    ...records.eggTransfers.map((transfer) => transfer.date),
  ];
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest), today);
}
