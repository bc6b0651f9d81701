import type { Page } from '@playwright/test';

import { clickButton, expect, getScreen, openTab } from './app';

export async function openCharts(page: Page, range: '7 d' | '30 d' | '1 y' = '30 d') {
  await openTab(page, 'records');
  await clickButton(page, /^Charts/);
  await page.getByRole('radio', { name: range, exact: true }).click();
}

/** `name` is a figure followed by its label, such as "13 eggs". */
export function expectFigure(page: Page, name: string) {
  return expect(getScreen(page).getByRole('group', { name, exact: true })).toBeVisible();
}

/** Opens the text equivalent of the egg chart and returns its rows. */
export async function openEggList(page: Page) {
  await page.getByTestId('egg-chart').getByRole('button', { name: 'Show as a list' }).click();
  return page.getByRole('dialog').getByRole('listitem');
}
