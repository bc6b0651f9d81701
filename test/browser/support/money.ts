import type { Page } from '@playwright/test';

import { expect, getButton, openRecordsPage, submitEditor } from './app';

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
