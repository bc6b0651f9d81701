import type { Page } from '@playwright/test';

import { clickButton, expect, getButton, getScreen, openTab, submitEditor } from './app';

/** Adds a laying hen to the active flock. Ends on the Flock list. */
export async function addBird(page: Page, name: string) {
  await openTab(page, 'flock');
  await submitEditor(page, 'Add bird', { Name: name });
  await expect(getButton(page, 'Add bird')).toBeVisible();
}

export function getBirdCard(page: Page, name: string) {
  return getScreen(page)
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) });
}

/** Opens the page of a bird that is in care in the active flock. */
export async function openBird(page: Page, name: string) {
  await openTab(page, 'flock');
  await getBirdCard(page, name).click();
  await expect(getButton(page, 'Change status')).toBeVisible();
}

/** Submits a status change from the bird's page, which must be showing. `date` defaults to today. */
export async function changeStatus(page: Page, statusLabel: string, date?: string) {
  await clickButton(page, 'Change status');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: statusLabel, exact: true }).click();
  if (date) await sheet.getByLabel('Changed on').fill(date);
  await clickButton(page, 'Save');
  await expect(sheet).toBeHidden();
}
