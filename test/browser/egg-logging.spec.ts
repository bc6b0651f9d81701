import {
  clickButton,
  expect,
  expectDayTotal,
  expectToast,
  getButton,
  getScreen,
  openApp,
  openTab,
  reloadApp,
  test,
} from './support/app';

test('acceptance 1: a fresh install has a default flock and 0 eggs today', async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId('flock-switcher')).toHaveText('My flock');
  await expectDayTotal(page, 0);
});

test('acceptance 2: two taps on the Flock screen show as 2 on Today', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'flock');
  await page.getByTestId('egg-button').click({ clickCount: 2 });
  await expectToast(page, 'Egg 2 today');
  await openTab(page, 'today');
  await expectDayTotal(page, 2);
});

test('100 quick taps survive a reload at the moment of the last confirmation', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('egg-button').click({ clickCount: 100 });
  await page.waitForFunction(() => document.body.textContent.includes('Egg 100 today'));
  await reloadApp(page);
  await expectDayTotal(page, 100);
});

test('Undo removes the first egg and leaves the day without an entry', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('egg-button').click();
  await clickButton(page, 'Undo');
  await expect(getButton(page, /10 Jun: no entry/)).toBeVisible();
});

test('a second tab explains that the app is already open', async ({ page, context }) => {
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getScreen(secondPage)).toContainText('Already open in another tab');
});
