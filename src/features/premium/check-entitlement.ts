import type { PurchaseService } from '@/services/purchases';
import { setPremium } from '@/store/commands/settings';
import { PREMIUM_STATE } from '@/store/device-state';
import type { FlockStore } from '@/store/open-store';

/** Stores the entitlement that `purchases` reports. A failed request keeps the stored value. */
export async function checkEntitlement(
  store: FlockStore,
  purchases: PurchaseService,
): Promise<void> {
  // Read before the request, so that a slow response cannot revoke a purchase made meanwhile.
  const wasPremium = store.getDeviceState(PREMIUM_STATE);
  const status = await purchases.getPrice().catch(() => null);
  if (status && status.isPremium !== wasPremium) await store.execute(setPremium, status.isPremium);
}
