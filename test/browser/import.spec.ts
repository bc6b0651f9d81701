import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getEggLogPath, writeWorkbook } from '../support/spreadsheets';
import {
  chooseOption,
  clickButton,
  expect,
  expectDayTotal,
  expectToast,
  fillField,
  getAlert,
  getButton,
  openApp,
  openTab,
  reloadApp,
  test,
} from './support/app';
import { getImportSummary, pickImportFile } from './support/import';

function pickSample(page: Page, fileName: string) {
  return pickImportFile(page, 'Import eggs', readFileSync(getEggLogPath(fileName)), fileName);
}

async function confirmImport(page: Page) {
  await clickButton(page, 'Import');
  await expectToast(page, 'Imported');
}

async function expectTotalOnDate(page: Page, date: string, expectedTotal: number) {
  await openTab(page, 'today');
  await fillField(page, 'Choose a day', date);
  await expectDayTotal(page, expectedTotal);
}

test('an import can be undone after a reload, and keeps the egg logged since', async ({ page }) => {
  await openApp(page);
  await pickImportFile(page, 'Import eggs', 'Date,Hazel,Zoë\n2026-06-09,1,\n2026-06-10,1,1');
  await expect(getImportSummary(page)).toContainText('3 eggs on 2 days');
  await expect(getImportSummary(page)).toContainText('Hazel (2 eggs) and Zoë (1 egg)');
  await confirmImport(page);
  await page.getByTestId('egg-button').click();
  await expectToast(page, 'Egg 3 today');

  await reloadApp(page);
  await clickButton(page, 'Undo import');
  await clickButton(page, 'Undo it');
  await expectToast(page, 'Import undone');
  await expectTotalOnDate(page, '2026-06-10', 1);
});

test('a logged day is kept until the keeper chooses to add to it', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('egg-button').click();
  await pickImportFile(page, 'Import eggs', 'Date,Eggs\n2026-06-10,4');
  await expect(getImportSummary(page)).toContainText('Nothing will change');
  await chooseOption(page, 'Add');
  await confirmImport(page);
  await expectTotalOnDate(page, '2026-06-10', 5);
});

test('an unclear count column is asked about, and can be changed afterwards', async ({ page }) => {
  await openApp(page);
  await pickImportFile(page, 'Import eggs', 'Date,Upper,Lower\n2026-06-08,4,7\n2026-06-09,5,3');
  await expect(getButton(page, 'Import')).toBeDisabled();
  await clickButton(page, /^Upper/);
  await expect(getImportSummary(page)).toContainText('9 eggs on 2 days');
  await clickButton(page, /^Lower/);
  await chooseOption(page, 'Egg count');
  await expect(getImportSummary(page)).toContainText('10 eggs on 2 days');
});

test('thousands of refused lines are shown a page at a time', async ({ page }) => {
  await openApp(page);
  await pickImportFile(
    page,
    'Import eggs',
    `Date,Eggs\n2026-06-08,4\n${'2026-06-09,lots\n'.repeat(5_000)}`,
  );
  await expect(getImportSummary(page)).toContainText('5,000 lines left out');
  await clickButton(page, 'Later lines');
  await expect(getImportSummary(page)).toContainText('Line 13:');
  await expect(page.getByText('This isn’t a number of eggs')).toHaveCount(10);
});

test('a file that is not UTF-8 is refused on Settings', async ({ page }) => {
  await openApp(page);
  await pickSample(page, 'windows-1252.csv');
  await expect(getAlert(page)).toContainText('CSV UTF-8');
});

test('an imported bird list adds its birds to the flock', async ({ page }) => {
  await openApp(page);
  await pickImportFile(page, 'Import birds', 'Name,Sex,Breed\nHazel,F,Sussex\nRocky,M,Marans');
  await expect(getImportSummary(page)).toContainText('Hazel and Rocky (rooster)');
  await confirmImport(page);
  await openTab(page, 'flock');
  await expect(getButton(page, /^Rocky/)).toBeVisible();
});

for (const { timezoneId, locale, expectedOrders } of [
  {
    timezoneId: 'America/Los_Angeles',
    locale: 'en-US',
    expectedOrders: ['Month first', 'Day first'],
  },
  { timezoneId: 'Australia/Sydney', locale: 'en-AU', expectedOrders: ['Day first', 'Month first'] },
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId, locale });

    test('a workbook’s date cells are imported on the day that they show', async ({ page }) => {
      const rows = [
        ['Date', 'Eggs'],
        [new Date('2026-03-08T00:10Z'), 2],
        [new Date('2026-03-08T23:30Z'), 3],
      ];
      await openApp(page);
      await pickImportFile(page, 'Import eggs', await writeWorkbook({ Eggs: rows }), 'log.xlsx');
      await confirmImport(page);
      await expectTotalOnDate(page, '2026-03-08', 5);
    });

    test('the region’s date order is offered first', async ({ page }) => {
      await openApp(page);
      await pickSample(page, 'day-or-month.csv');
      await expect(getImportSummary(page).getByRole('radio')).toHaveText(expectedOrders);
      await chooseOption(page, 'Month first');
      await confirmImport(page);
      await expectTotalOnDate(page, '2025-04-05', 3);
    });
  });
}
