import type { Page } from '@playwright/test';

import {
  clickButton,
  expect,
  expectDayTotal,
  getButton,
  loadSampleFlock,
  openApp,
  openTab,
  submitEditor,
  test,
} from './support/app';
import { openFlockList } from './support/flocks';

/** Adds a flock from the list of flocks, and ends on Today with that flock active. */
async function addFlock(page: Page, name: string) {
  await submitEditor(page, 'Add flock', { Name: name });
  await expect(getButton(page, 'Add flock')).toBeVisible();
  await openTab(page, 'today');
}

test.beforeEach(({ page }) => openApp(page));

test('removing a flock with eggs merges it by default', async ({ page }) => {
  await page.getByTestId('egg-button').click();
  await openFlockList(page);
  await addFlock(page, 'Orchard');
  await page.getByTestId('egg-button').click();
  await openFlockList(page);
  await clickButton(page, /^Orchard/);
  await clickButton(page, 'Merge or delete');
  await clickButton(page, 'Merge flocks');
  await clickButton(page, 'Merge');
  await expect(getButton(page, 'Add flock')).toBeVisible();
  await openTab(page, 'today');
  await expectDayTotal(page, 2);
});

test('a flock can be added after the last one is deleted', async ({ page }) => {
  await loadSampleFlock(page);
  await openFlockList(page);
  await clickButton(page, /^Back garden/);
  await clickButton(page, 'Merge or delete');
  await clickButton(page, 'Delete flock');
  await expect(page.getByRole('dialog')).toContainText('This also deletes 6 birds');
  await clickButton(page, 'Delete');
  await expect(getButton(page, 'Create “My flock”')).toBeVisible();
  await addFlock(page, 'Orchard');
  await expect(getButton(page, 'Orchard, switch flock')).toBeVisible();
});
