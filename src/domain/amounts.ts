import { groupBy, sumBy } from './collections';
import type { Currency } from './schemas/fields';

export interface Amount {
  amountMinor: number;
  currency: Currency;
}

/** Adds the amounts in `currency`. Other currencies are never converted. */
export function sumAmounts(amounts: readonly Amount[], currency: Currency): number {
  return sumBy(amounts, (amount) => (amount.currency === currency ? amount.amountMinor : 0));
}

/** Returns what `sumAmounts` excludes: the total of each other currency, where it is above 0. */
export function listExcludedTotals(amounts: readonly Amount[], currency: Currency): Amount[] {
  return [...groupBy(amounts, (amount) => amount.currency)]
    .map(([code, group]) => ({ currency: code, amountMinor: sumAmounts(group, code) }))
    .filter((total) => total.currency !== currency && total.amountMinor > 0);
}

/**
 * Returns the `costs` in `currency` over `eggCount`, in unrounded minor units.
 * Returns null without eggs, and without a cost in `currency`, where 0 would read as free.
 */
export function getCostPerEgg(
  costs: readonly Amount[],
  currency: Currency,
  eggCount: number,
): number | null {
  const hasCosts = costs.some((cost) => cost.currency === currency);
  return hasCosts && eggCount > 0 ? sumAmounts(costs, currency) / eggCount : null;
}
