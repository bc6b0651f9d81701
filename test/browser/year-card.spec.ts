import { readFileSync } from 'node:fs';

import { expect, getScreen, openApp, openRecordsPage, setDayTotal, test } from './support/app';
import { downloadFile } from './support/files';
import { addBag } from './support/money';
import { buyPremium } from './support/premium';

function readPngSize(filePath: string) {
  const bytes = readFileSync(filePath);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 9: the year card is unavailable on the standard tier', async ({ page }) => {
  await page.getByTestId('egg-button').click();
  await openRecordsPage(page, 'Year card');
  await expect(getScreen(page)).toContainText('The year card comes with Premium');
  await expect(page.getByTestId('year-card')).toHaveCount(0);
});

test('acceptance 11: a bag priced 20.00 and 100 eggs give 0.20 per egg', async ({ page }) => {
  await setDayTotal(page, '2026-06-05', 100);
  await addBag(page);
  await buyPremium(page);
  await openRecordsPage(page, 'Year card');
  await expect(page.getByTestId('year-card').getByText('£0.20')).toBeVisible();
});

test('sharing the card downloads a PNG of 1080 by 1350 pixels', async ({ page }) => {
  await page.getByTestId('egg-button').click();
  await buyPremium(page);
  await openRecordsPage(page, 'Year card');
  const imagePath = await downloadFile(page, 'Share card');
  expect(readPngSize(imagePath)).toEqual({ width: 1080, height: 1350 });
});

test('the card opens on the previous year until the current one has an egg', async ({ page }) => {
  await setDayTotal(page, '2025-12-31', 3);
  await buyPremium(page);
  await openRecordsPage(page, 'Year card');
  await expect(page.getByTestId('year-card').getByText('2025 in eggs')).toBeVisible();
});
