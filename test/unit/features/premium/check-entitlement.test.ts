import { checkEntitlement } from '@/features/premium/check-entitlement';
import { PurchaseError } from '@/services/purchases';
import { setPremium } from '@/store/commands/settings';
import { PREMIUM_STATE } from '@/store/device-state';

import { openInitializedStore } from '../../../support/store';

let store;

beforeEach(async () => {
  ({ store } = await openInitializedStore());
});

test.each([true, false])(
  'a reported entitlement of %s replaces the stored one',
  async (isPremium) => {
    await store.execute(setPremium, !isPremium);
    await checkEntitlement(store, { getPrice: async () => ({ isPremium }) });
    expect(store.getDeviceState(PREMIUM_STATE)).toBe(isPremium);
  },
);

test.each([true, false])(
  'an unreachable store keeps a stored entitlement of %s',
  async (isPremium) => {
    await store.execute(setPremium, isPremium);
    const getPrice = () => Promise.reject(new PurchaseError('unreachable'));
    await checkEntitlement(store, { getPrice });
    expect(store.getDeviceState(PREMIUM_STATE)).toBe(isPremium);
  },
);

test('a stale response does not revoke a purchase made during the check', async () => {
  async function getPrice() {
    await store.execute(setPremium, true);
    return { isPremium: false };
  }
  await checkEntitlement(store, { getPrice });
  expect(store.getDeviceState(PREMIUM_STATE)).toBe(true);
});
