import type { Page } from '@playwright/test';

import { chooseOption, openRecordsPage } from './app';

export async function openCharts(page: Page, range: '7 d' | '30 d' | '1 y' = '30 d') {
  await openRecordsPage(page, 'Charts');
  await chooseOption(page, range);
}

/** Opens the text equivalent of the egg chart and returns its rows. */
export async function openEggList(page: Page) {
  await page.getByTestId('egg-chart').getByRole('button', { name: 'Show as a list' }).click();
  return page.getByRole('dialog').getByRole('listitem');
}
