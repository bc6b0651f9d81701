import { listExcludedTotals, sumAmounts, type Amount } from './amounts';
import { groupBy, sumBy } from './collections';
import { isInRange, type DateRange } from './dates';
import { listFeedCosts } from './feed';
import type { MoneyRecords } from './money-records';
import type { Currency } from './schemas/fields';
import type { EggTransfer, ExpenseCategory } from './schemas/money';

interface Cost extends Amount {
  category: ExpenseCategory | 'feed';
}

export interface MoneySummary {
  currency: Currency;
  /** One total in `currency` per category that has a record, the largest first. */
  categoryTotals: Cost[];
  spentMinor: number;
  earnedMinor: number;
  soldEggCount: number;
  givenEggCount: number;
  /** Totals in other currencies, which the figures above exclude. */
  excludedSpending: Amount[];
  excludedEarnings: Amount[];
}

function listCategoryTotals(costs: readonly Cost[], currency: Currency): Cost[] {
  const includedCosts = costs.filter((cost) => cost.currency === currency);
  return [...groupBy(includedCosts, (cost) => cost.category)]
    .map(([category, group]) => ({ category, currency, amountMinor: sumAmounts(group, currency) }))
    .sort((first, second) => second.amountMinor - first.amountMinor);
}

function countTransferredEggs(transfers: EggTransfer[], kind: EggTransfer['kind']): number {
  return sumBy(transfers, (transfer) => (transfer.kind === kind ? transfer.eggCount : 0));
}

export function summarizeMoney(
  records: MoneyRecords,
  range: DateRange,
  currency: Currency,
): MoneySummary {
  const transfers = records.eggTransfers.filter((transfer) => isInRange(transfer.date, range));
  const costs: Cost[] = [
    ...listFeedCosts(records.feedBags, range).map((price): Cost => ({
      ...price,
      category: 'feed',
    })),
    ...records.expenses.filter((expense) => isInRange(expense.date, range)),
  ];
  return {
    currency,
    categoryTotals: listCategoryTotals(costs, currency),
    spentMinor: sumAmounts(costs, currency),
    earnedMinor: sumAmounts(transfers, currency),
    soldEggCount: countTransferredEggs(transfers, 'sale'),
    givenEggCount: countTransferredEggs(transfers, 'gift'),
    excludedSpending: listExcludedTotals(costs, currency),
    excludedEarnings: listExcludedTotals(transfers, currency),
  };
}
