import type { PurchaseService } from '@/services/purchases';
// TODO: implement.
export function createConfiguredPurchaseService(): PurchaseService | undefined {
  return undefined;
}
