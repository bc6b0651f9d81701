import type { Page } from '@playwright/test';

import {
  clickButton,
  expect,
  expectToast,
  fillField,
  getRow,
  getScreen,
  getSwitch,
  openApp,
  openTab,
  test,
} from './support/app';
import { addDuckIncubation } from './support/chicks';
import { openNewVaccination } from './support/health';

function getScheduledNotifications(page: Page) {
  return page.getByTestId('scheduled-notification');
}

/** Saves a vaccination whose next dose is on 11 June 2026. Ends on the Vaccinations list. */
async function addVaccination(page: Page) {
  await openNewVaccination(page);
  await fillField(page, 'Next dose', '2026-06-11');
  await clickButton(page, 'Save');
  await expectToast(page, 'Vaccination saved');
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 7: a next dose tomorrow schedules one notification at 09:00 tomorrow', async ({
  page,
}) => {
  await addVaccination(page);
  await openTab(page, 'settings');
  await expect(getScheduledNotifications(page)).toContainText(['2026-06-11 09:00']);
  await expect(getScheduledNotifications(page)).toHaveCount(1);
});

test('a denied permission shows a banner on the vaccination screen', async ({ page }) => {
  await openTab(page, 'settings');
  await getSwitch(page, 'Deny notifications').click();
  await addVaccination(page);
  await expect(getScreen(page)).toContainText('Notifications are off');
});

test('a tap on the lockdown reminder opens the incubation', async ({ page }) => {
  await addDuckIncubation(page, '2026-06-01');
  await openTab(page, 'records');
  await openTab(page, 'settings');
  await getRow(page, 'Lockdown for your duck eggs', '2026-06-26 09:00').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('8 duck eggs');
});

test('an egg cancels the evening reminder of its day', async ({ page }) => {
  await openTab(page, 'settings');
  await getSwitch(page, 'Evening reminder').click();
  await fillField(page, 'Remind me at', '20:30');
  await expect(getScheduledNotifications(page).first()).toContainText('2026-06-10 20:30');
  await page.getByTestId('egg-button').click();
  await expect(getScheduledNotifications(page).first()).toContainText('2026-06-11 20:30');
});

test('an evening reminder tapped after midnight opens the day it was about', async ({ page }) => {
  await openTab(page, 'settings');
  await getSwitch(page, 'Evening reminder').click();
  await expect(getScheduledNotifications(page).first()).toBeVisible();
  await page.clock.fastForward('14:30:00');
  await getRow(page, 'Any eggs today?', '2026-06-10 19:00').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Yesterday');
});

test.describe('without a fixed time zone', () => {
  // Chromium allows one time zone override at a time.
  test.use({ timezoneId: '' });

  test('a reminder returns to 09:00 after a change of time zone', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
    await addVaccination(page);
    await openTab(page, 'settings');
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
    await expect(getScheduledNotifications(page)).toContainText('2026-06-11 04:00');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getScheduledNotifications(page)).toContainText('2026-06-11 09:00');
  });
});
