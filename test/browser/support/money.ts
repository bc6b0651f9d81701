import type { Page } from '@playwright/test';

import { clickButton, expect, fillField, getButton, openTab } from './app';

export async function openRecordsPage(page: Page, title: 'Feed' | 'Money' | 'Year card') {
  await openTab(page, 'records');
  await clickButton(page, title);
}

/** Opens an editor with `buttonName`, fills in `valuesByLabel` and presses Save. */
export async function submitEditor(
  page: Page,
  buttonName: string | RegExp,
  valuesByLabel: Record<string, string>,
) {
  await clickButton(page, buttonName);
  for (const [label, value] of Object.entries(valuesByLabel)) await fillField(page, label, value);
  await clickButton(page, 'Save');
}

/** Adds a bag, by default of 20 kg for 20.00. Ends on Feed. */
export async function addBag(page: Page, valuesByLabel: Record<string, string> = {}) {
  await openRecordsPage(page, 'Feed');
  await submitEditor(page, 'Add bag', {
    Brand: 'Acme',
    Weight: '20',
    Price: '20.00',
    ...valuesByLabel,
  });
  await expect(getButton(page, 'Add bag')).toBeVisible();
}
