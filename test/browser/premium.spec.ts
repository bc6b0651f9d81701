import {
  clickButton,
  expect,
  expectToast,
  getButton,
  getScreen,
  getSwitch,
  openApp,
  openTab,
  reloadApp,
  test,
} from './support/app';
import { buyPremium, openUpgrade } from './support/premium';

test.beforeEach(({ page }) => openApp(page));

test('acceptance 10: Restore unlocks the 1 y chart and removes ads', async ({ page }) => {
  await page.getByTestId('egg-button').click();
  await openTab(page, 'records');
  await expect(getScreen(page).getByTestId('ad-banner')).toBeVisible();

  await openTab(page, 'settings');
  await getSwitch(page, 'Bought on another device').check();
  await clickButton(page, 'Restore purchase');
  await expectToast(page, 'Premium restored');

  await openTab(page, 'records');
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
  await clickButton(page, /^Charts/);
  const yearOption = page.getByRole('radio', { name: '1 y', exact: true });
  await yearOption.click();
  await expect(yearOption).toBeChecked();
});

test('premium survives a reload', async ({ page }) => {
  await buyPremium(page);
  await reloadApp(page);
  await expect(getButton(page, /^You have Premium/)).toBeVisible();
});

test('an unreachable store keeps premium on launch and on Restore', async ({ page }) => {
  await buyPremium(page);
  await getSwitch(page, 'Store unreachable').check();
  await reloadApp(page);
  await clickButton(page, 'Restore purchase');
  await expectToast(page, 'The store can’t be reached');
  await expect(getButton(page, /^You have Premium/)).toBeVisible();
});

test('a cancelled purchase stays on Upgrade with the price', async ({ page }) => {
  await openTab(page, 'settings');
  await getSwitch(page, 'Buyer cancels').check();
  await openUpgrade(page);
  await clickButton(page, 'Buy Premium');
  await expectToast(page, 'Cancelled');
  await expect(getScreen(page)).toContainText('£4.99');
});

test('the banner at the end of a list is clear of the egg button', async ({ page }) => {
  await openTab(page, 'records');
  const banner = getScreen(page).getByTestId('ad-banner');
  await banner.evaluate((element) => element.scrollIntoView());
  const bannerBox = await banner.boundingBox();
  const eggButtonBox = await page.getByTestId('egg-button').boundingBox();
  expect(bannerBox.y + bannerBox.height).toBeLessThan(eggButtonBox.y);
});
