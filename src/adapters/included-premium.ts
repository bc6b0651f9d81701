import Constants from 'expo-constants';

import type { PurchaseService, PurchaseStatus } from '@/services/purchases';

async function getIncludedStatus(): Promise<PurchaseStatus> {
  return { isPremium: true, displayPrice: 'Included' };
}

/** Returns a service that always grants premium if `extra.isPremiumIncluded` is true, else none. */
export function createConfiguredPurchaseService(): PurchaseService | undefined {
  if (Constants.expoConfig?.extra?.isPremiumIncluded !== true) return undefined;
  return { getPrice: getIncludedStatus, buy: getIncludedStatus, restore: getIncludedStatus };
}
