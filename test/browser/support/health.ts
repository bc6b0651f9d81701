import type { Page } from '@playwright/test';

import { clickButton, expect, fillField, getButton, getScreen, openTab } from './app';

export function getCheckbox(page: Page, name: string | RegExp) {
  return getScreen(page).getByRole('checkbox', { name, exact: true });
}

export async function openHealthList(page: Page) {
  await openTab(page, 'records');
  await clickButton(page, 'Health');
}

export async function openNewVaccination(page: Page) {
  await openTab(page, 'records');
  await clickButton(page, 'Vaccinations');
  await clickButton(page, 'Add vaccination');
}

/** Saves a single dose given today. Ends on the Health list. */
export async function addTreatment(page: Page, birdNames: string[], withdrawalDays: number) {
  await openHealthList(page);
  await clickButton(page, 'Add health event');
  for (const name of birdNames) await getCheckbox(page, name).click();
  await fillField(page, 'Treatment', 'Drops');
  await clickButton(page, 'More');
  await fillField(page, 'Withdrawal days', String(withdrawalDays));
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Add health event')).toBeVisible();
}
