import { chromium, type Page } from '@playwright/test';

import { getLaunchOptions } from './chromium';
import { serveBuild } from './serve-build';

const OUTPUT_PATH = 'docs/screenshots.png';
const PHONE_SIZE = { width: 390, height: 844 };
const CLOCK_TIME = new Date('2026-07-28T10:00:00+01:00');

async function captureScreen(page: Page, expectedText: string): Promise<string> {
  await page.getByRole('main').getByText(expectedText).first().waitFor();
  await page.waitForLoadState('networkidle');
  const image = await page.screenshot();
  return `<img src="data:image/png;base64,${image.toString('base64')}" style="width: ${PHONE_SIZE.width}px; border-radius: 28px">`;
}

async function captureScreens(page: Page): Promise<string[]> {
  const clickButton = (name: RegExp): Promise<void> => page.getByRole('button', { name }).click();

  await page.getByTestId('tab-settings').click();
  await clickButton(/^Load sample flock/);
  await page.getByRole('switch', { name: 'Bought on another device' }).click();
  await clickButton(/^Restore purchase/);
  await page.getByText('Premium restored').waitFor();
  await page.getByTestId('tab-today').click();
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  const today = await captureScreen(page, 'Last 7 days');

  await page.getByTestId('tab-flock').click();
  const flock = await captureScreen(page, 'Hazel');

  await page.getByTestId('tab-records').click();
  await clickButton(/^Charts/);
  const charts = await captureScreen(page, 'By day');

  await page.emulateMedia({ colorScheme: 'dark' });
  await clickButton(/^Back$/);
  await clickButton(/^Year card/);
  return [today, flock, charts, await captureScreen(page, 'Share card')];
}

async function takeScreenshots(): Promise<void> {
  const url = await serveBuild('dev');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    viewport: PHONE_SIZE,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  await page.clock.install({ time: CLOCK_TIME });
  await page.goto(url);
  const images = await captureScreens(page);

  const sheet = await browser.newPage();
  await sheet.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: #DAD2C4">${images.join('')}</main>`,
  );
  await sheet.locator('main').screenshot({ path: OUTPUT_PATH });
  await browser.close();
}

void takeScreenshots();
