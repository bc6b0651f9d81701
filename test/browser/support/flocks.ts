import type { Page } from '@playwright/test';

import { clickButton, openTab } from './app';

export async function openFlockList(page: Page) {
  await openTab(page, 'today');
  await clickButton(page, /switch flock$/);
  await clickButton(page, 'Manage flocks');
}
