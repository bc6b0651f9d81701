import { test as baseTest, expect, type Page } from '@playwright/test';

/** The default clock: Wednesday 10 June 2026, 10:00 in London. */
const DEFAULT_TIME = '2026-06-10T10:00:00+01:00';

/** Fails any test in which the page throws an error, even if an error boundary catches it. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: (Error | string)[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // React reports a caught render error only through `console.error`.
    page.on('console', (message) => {
      const isLoggedError = message.type() === 'error' && /^\w*Error:/.test(message.text());
      if (isLoggedError) pageErrors.push(message.text());
    });
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Opens a fresh install with a clock that runs on from `time`. */
export async function openApp(page: Page, time = DEFAULT_TIME) {
  await page.clock.install({ time: new Date(time) });
  await page.goto('/');
  await expect(page.getByTestId('day-total')).toBeVisible();
}

export async function reloadApp(page: Page) {
  await page.reload();
  await expect(page.getByTestId('egg-button')).toBeVisible();
}

/** Selects a tab and returns to its first screen. */
export async function openTab(page: Page, tab: 'today' | 'flock' | 'records' | 'settings') {
  await page.getByTestId(`tab-${tab}`).click();
  await expect(page.getByTestId(`tab-${tab}`)).toHaveAttribute('aria-current', 'true');
  if (await getButton(page, 'Back').isVisible()) await page.getByTestId(`tab-${tab}`).click();
  await expect(getButton(page, 'Back')).toBeHidden();
}

export async function openRecordsPage(page: Page, title: string) {
  await openTab(page, 'records');
  await clickButton(page, title);
}

/** A string `name` must equal the accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns a list row. Its title is its accessible name, and the rest is its `description`. */
export function getRow(page: Page, name: string | RegExp, description: string | RegExp) {
  return page.getByRole('button', { name, description, exact: true });
}

export function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Returns the focused screen. Screens behind it and in other tabs stay mounted. */
export function getScreen(page: Page) {
  return page.getByRole('main');
}

export function getAlert(page: Page) {
  return getScreen(page).getByRole('alert');
}

export function getCheckbox(page: Page, name: string | RegExp) {
  return getScreen(page).getByRole('checkbox', { name, exact: true });
}

export function getSwitch(page: Page, name: string) {
  return getScreen(page).getByRole('switch', { name, exact: true });
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, value: string) {
  return getScreen(page).getByLabel(label, { exact: true }).fill(value);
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

/** `name` is a figure followed by its label, such as "13 eggs". */
export function expectFigure(page: Page, name: string) {
  return expect(getScreen(page).getByRole('group', { name, exact: true })).toBeVisible();
}

export function expectDayTotal(page: Page, expectedTotal: number) {
  return expect(getScreen(page).getByTestId('day-total')).toHaveValue(String(expectedTotal));
}

export function expectToast(page: Page, expectedText: string | RegExp) {
  return expect(page.getByTestId('toast')).toContainText(expectedText);
}

/** Loads four hens and three years of records from the dev panel. Ends on Settings. */
export async function loadSampleFlock(page: Page) {
  await openTab(page, 'settings');
  await clickButton(page, 'Load sample flock');
  await expectToast(page, 'Sample data loaded');
}

/** Sets the total of `date` on the Today screen, which must be showing. */
export async function setDayTotal(page: Page, date: string, total: number) {
  await fillField(page, 'Choose a day', date);
  await page.getByTestId('day-total').clear();
  await page.getByTestId('day-total').fill(String(total));
}
