import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

import {
  clickButton,
  expect,
  expectDayTotal,
  expectToast,
  getAlert,
  getRow,
  getScreen,
  openApp,
  openTab,
  reloadApp,
  test,
} from './support/app';
import {
  BACKUP_FIXTURE,
  corruptDatabase,
  hasCorruptDatabase,
  pickBackup,
  restoreBackup,
  takeAutomaticSnapshot,
} from './support/backup';
import { downloadFile } from './support/files';

const FIXTURE_PHOTO_WIDTH = 16;

async function openAppWithTwoEggs(page: Page) {
  await openApp(page);
  await page.getByTestId('egg-button').click({ clickCount: 2 });
  await expectToast(page, 'Egg 2 today');
}

async function downloadBackup(page: Page) {
  await openTab(page, 'settings');
  const backupPath = await downloadFile(page, 'Back up');
  await expectToast(page, 'Backup made');
  return backupPath;
}

async function expectTotalToday(page: Page, expectedTotal: number) {
  await openTab(page, 'today');
  await expectDayTotal(page, expectedTotal);
}

async function expectBirdPhoto(page: Page) {
  await openTab(page, 'flock');
  const photo = getScreen(page).locator('img[src^="blob:"]').first();
  await expect(photo).toHaveJSProperty('naturalWidth', FIXTURE_PHOTO_WIDTH);
}

test('Settings remembers when the last backup was made', async ({ page }) => {
  await openAppWithTwoEggs(page);
  await downloadBackup(page);
  await reloadApp(page);
  await expect(getScreen(page)).toContainText('Last backup: today');
});

test('a backup can be made offline', async ({ page, context }) => {
  await openAppWithTwoEggs(page);
  await context.setOffline(true);
  const json = JSON.parse(readFileSync(await downloadBackup(page), 'utf8'));
  expect(json.eggDays).toMatchObject([{ date: '2026-06-10', total: 2 }]);
});

test('a backup restores its photos on another install', async ({ page, browser }) => {
  await openApp(page);
  await restoreBackup(page, BACKUP_FIXTURE);
  const backupPath = await downloadBackup(page);

  const otherPage = await browser.newPage();
  await openApp(otherPage);
  await restoreBackup(otherPage, backupPath);
  await reloadApp(otherPage);
  await expectBirdPhoto(otherPage);
  await otherPage.close();
});

test('the preview compares the file with the current records', async ({ page }) => {
  await openAppWithTwoEggs(page);
  await openTab(page, 'settings');
  await pickBackup(page, BACKUP_FIXTURE);
  await expect(page.getByRole('group', { name: 'Eggs: 2 now, 5 afterwards' })).toBeVisible();
});

test('Undo in the toast returns to the replaced records', async ({ page }) => {
  await openAppWithTwoEggs(page);
  await restoreBackup(page, BACKUP_FIXTURE);
  await clickButton(page, 'Undo');
  await expectToast(page, 'Restore undone');
  await expectTotalToday(page, 2);
});

test('a restore can be undone after a restart, photos included', async ({ page }) => {
  await openApp(page);
  const emptyBackupPath = await downloadBackup(page);
  await restoreBackup(page, BACKUP_FIXTURE);
  await reloadApp(page);
  await restoreBackup(page, emptyBackupPath);
  await reloadApp(page);

  await clickButton(page, 'Undo restore');
  await clickButton(page, 'Replace my records');
  await expectToast(page, 'Restore undone');
  await expectBirdPhoto(page);
});

test('a truncated file is refused with its cause, and nothing changes', async ({ page }) => {
  await openAppWithTwoEggs(page);
  await openTab(page, 'settings');
  const buffer = readFileSync(BACKUP_FIXTURE).subarray(0, 900);
  await pickBackup(page, { name: 'backup.zip', mimeType: 'application/zip', buffer });
  await expect(getAlert(page)).toContainText('cut short');
  await expectTotalToday(page, 2);
});

test('an automatic snapshot is restored from Settings', async ({ page }) => {
  await openAppWithTwoEggs(page);
  await takeAutomaticSnapshot(page);
  await page.getByTestId('egg-button').click();
  await openTab(page, 'settings');
  await clickButton(page, /^Snapshots/);
  await getRow(page, /^10 Jun/, /2 eggs/).click();
  await clickButton(page, 'Replace my records');
  await expectToast(page, 'Records restored');
  await expectTotalToday(page, 2);
});

test('a corrupt database is archived and replaced from a snapshot', async ({ page }) => {
  await openAppWithTwoEggs(page);
  await takeAutomaticSnapshot(page);
  await corruptDatabase(page);
  await page.goto('/');
  await expect(getScreen(page)).toContainText('Your records can’t be read');

  await getRow(page, /^10 Jun/, /2 eggs/).click();
  await clickButton(page, 'Replace my records');
  await expectToast(page, 'Records restored');
  await reloadApp(page);
  await expectTotalToday(page, 2);
  expect(await hasCorruptDatabase(page)).toBe(true);
});
