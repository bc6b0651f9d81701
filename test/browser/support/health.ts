import type { Page } from '@playwright/test';

import { clickButton, expect, fillField, getButton, getCheckbox, openRecordsPage } from './app';

export async function openNewVaccination(page: Page) {
  await openRecordsPage(page, 'Vaccinations');
  await clickButton(page, 'Add vaccination');
}

/** Saves a single dose given today. Ends on the Health list. */
export async function addTreatment(page: Page, birdNames: string[], withdrawalDays: number) {
  await openRecordsPage(page, 'Health');
  await clickButton(page, 'Add health event');
  for (const name of birdNames) await getCheckbox(page, name).click();
  await fillField(page, 'Treatment', 'Drops');
  await clickButton(page, 'More');
  await fillField(page, 'Withdrawal days', String(withdrawalDays));
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Add health event')).toBeVisible();
}
