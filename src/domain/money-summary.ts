import { getCostPerEgg, listExcludedTotals, sumAmounts, type Amount } from './amounts';
import { groupBy, sumBy } from './collections';
import type { Dataset } from './dataset';
import { isInRange, type DateRange } from './dates';
import { listFeedCosts } from './feed';
import type { Currency } from './schemas/fields';
import type { EggTransfer, ExpenseCategory } from './schemas/money';
import type { Settings } from './schemas/settings';

export const EGGS_PER_DOZEN = 12;

export type MoneyRecords = Pick<Dataset, 'feedBags' | 'expenses' | 'eggTransfers'>;

export interface Cost extends Amount {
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

export interface ShopComparison {
  /** The full cost of a dozen of the flock's eggs. */
  ownDozenMinor: number;
  keptEggCount: number;
  /** What the kept eggs would cost in the shop. */
  keptValueMinor: number;
  /** `keptValueMinor` plus earnings minus spending. Negative when the shop would be cheaper. */
  savingMinor: number;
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
    ...listFeedCosts(records.feedBags, range).map((price): Cost => ({ ...price, category: 'feed' })),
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

/** Returns null if no shop price is set, or if it is not in the settings' currency. */
export function getShopDozenPrice(settings: Settings): number | null {
  return settings.shopDozenCurrency === settings.currency ? settings.shopDozenPriceMinor : null;
}

/** Returns null if the period has no eggs or no costs. */
export function compareWithShop(
  summary: MoneySummary,
  laidEggCount: number,
  shopDozenMinor: number,
): ShopComparison | null {
  const costPerEgg = getCostPerEgg(summary.categoryTotals, summary.currency, laidEggCount);
  if (costPerEgg === null) return null;
  // Eggs sold in the period may have been laid before it.
  const keptEggCount = Math.max(0, laidEggCount - summary.soldEggCount - summary.givenEggCount);
  const keptValueMinor = Math.round((keptEggCount * shopDozenMinor) / EGGS_PER_DOZEN);
  return {
    ownDozenMinor: Math.round(costPerEgg * EGGS_PER_DOZEN),
    keptEggCount,
    keptValueMinor,
    savingMinor: keptValueMinor + summary.earnedMinor - summary.spentMinor,
  };
}
