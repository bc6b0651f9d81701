import type { Page } from '@playwright/test';

import {
  chooseOption,
  clickButton,
  expect,
  expectToast,
  fillField,
  getAlert,
  getButton,
  getRow,
  getScreen,
  getSwitch,
  openApp,
  openTab,
  reloadApp,
  test,
} from './support/app';

async function searchLocation(page: Page, query: string) {
  await openTab(page, 'settings');
  await clickButton(page, /^Location/);
  await fillField(page, 'Town or postcode', query);
  await clickButton(page, 'Find');
}

async function submitTemperatures(page: Page, high: string, low: string) {
  await fillField(page, 'High', high);
  await fillField(page, 'Low', low);
  await clickButton(page, 'Save');
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 8: offline with a location, Today has no weather and manual entry works', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await searchLocation(page, '52.06, -2.72');
  await expect(getScreen(page)).toContainText('There was no connection.');
  await openTab(page, 'today');
  await expect(page.getByTestId('weather-line')).toContainText('No weather');

  await clickButton(page, 'Enter by hand');
  await chooseOption(page, 'Rain');
  await submitTemperatures(page, '14', '-2,4');
  await expectToast(page, 'Weather saved');
  await expect(page.getByTestId('weather-line')).toHaveText('14° / -2°C · Rain · 17 h of daylight');
});

test('picking one of several towns fills Today with marked sample weather', async ({ page }) => {
  await searchLocation(page, 'Perth');
  await clickButton(page, /^Perth, Western Australia/);
  await expect(getRow(page, 'Location', 'Perth, Western Australia, AU')).toBeVisible();
  await openTab(page, 'today');
  await expect(page.getByTestId('weather-line')).toHaveText(
    /^22° \/ 17°C · Drizzle · 10 h of daylight\s*Sample weather/,
  );
});

test('a town with no match shows an error and keeps the typed text', async ({ page }) => {
  await searchLocation(page, 'Nowhere');
  await expect(getAlert(page)).toContainText('No place matches');
  await expect(page.getByLabel('Town or postcode')).toHaveValue('Nowhere');
});

test('a failed fetch can be retried from Settings', async ({ page }) => {
  await openTab(page, 'settings');
  await getSwitch(page, 'Weather offline').check();
  await searchLocation(page, '52.06, -2.72');
  await getSwitch(page, 'Weather offline').uncheck();
  await clickButton(page, 'Try again now');
  await expect(getScreen(page)).toContainText('Weather updated today');
});

test('a low above the high shows an error and keeps the typed text', async ({ page }) => {
  await clickButton(page, 'Enter by hand');
  await submitTemperatures(page, '5', '9');
  await expect(getAlert(page)).toHaveText('The low can’t be above the high.');
  await expect(page.getByLabel('Low', { exact: true })).toHaveValue('9');
});

test('a correction in °F is not overwritten by the next day’s fetch', async ({ page }) => {
  await searchLocation(page, 'Hereford');
  await chooseOption(page, '°F');
  await openTab(page, 'today');
  await clickButton(page, /^Edit weather/);
  await submitTemperatures(page, '95', '71');
  await expectToast(page, 'Weather saved');

  await page.clock.setSystemTime(new Date('2026-06-11T10:00:00+01:00'));
  await reloadApp(page);
  await expect(page.getByTestId('weather-line')).toContainText('66° / 57°F');
  await clickButton(page, 'Previous day');
  await expect(page.getByTestId('weather-line')).toContainText('95° / 71°F');
});

test('a past day’s weather can be deleted', async ({ page }) => {
  await clickButton(page, 'Previous day');
  await clickButton(page, 'Enter by hand');
  await submitTemperatures(page, '12', '4');
  await clickButton(page, /^Edit weather/);
  await clickButton(page, 'Delete weather');
  await clickButton(page, 'Delete');
  await expect(getButton(page, 'Enter by hand')).toBeVisible();
});
