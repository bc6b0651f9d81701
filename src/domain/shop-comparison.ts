import { getCostPerEgg } from './amounts';
import type { MoneySummary } from './money-summary';
import type { Settings } from './schemas/settings';

export const EGGS_PER_DOZEN = 12;

interface ShopComparison {
  /** The full cost of a dozen of the flock's eggs. */
  ownDozenMinor: number;
  keptEggCount: number;
  /** What the kept eggs would cost in the shop. */
  keptValueMinor: number;
  /** `keptValueMinor` plus earnings minus spending. Negative when the shop would be cheaper. */
  savingMinor: number;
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
