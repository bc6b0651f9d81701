import type { Page } from '@playwright/test';

import { clickButton, expectToast, openTab } from './app';

export async function openUpgrade(page: Page) {
  await openTab(page, 'settings');
  await clickButton(page, /^Upgrade/);
}

/** Buys premium from the simulated store. Ends on Settings. */
export async function buyPremium(page: Page) {
  await openUpgrade(page);
  await clickButton(page, 'Buy Premium');
  await expectToast(page, 'Premium unlocked');
  await clickButton(page, 'Done');
}
