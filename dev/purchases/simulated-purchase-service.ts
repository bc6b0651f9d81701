import { PurchaseError, type PurchaseService, type PurchaseStatus } from '@/services/purchases';

import { getDevFlag, isBrowserOffline, setDevFlag } from '../panel/dev-flags';

const DISPLAY_PRICE = '£4.99';

function requireConnection(): void {
  if (getDevFlag('isStoreUnreachable') || isBrowserOffline()) {
    throw new PurchaseError('unreachable');
  }
}

async function getStatus(): Promise<PurchaseStatus> {
  requireConnection();
  const isPremium = getDevFlag('isBoughtOnThisDevice') || getDevFlag('isBoughtOnAnotherDevice');
  return { isPremium, displayPrice: DISPLAY_PRICE };
}

export const simulatedPurchaseService: PurchaseService = {
  getPrice: getStatus,
  restore: getStatus,

  async buy() {
    requireConnection();
    if (getDevFlag('isPurchaseCancelled')) throw new PurchaseError('cancelled');
    if (getDevFlag('isPurchaseRefused')) throw new PurchaseError('refused');
    setDevFlag('isBoughtOnThisDevice', true);
    return getStatus();
  },
};
