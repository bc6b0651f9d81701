import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { clickButton, expect, getButton, getRow, getScreen, openApp, test } from './support/app';
import { corruptDatabase, takeAutomaticSnapshot } from './support/backup';
import { addBird } from './support/birds';
import { restoreLongNameDataset } from './support/long-name-records';
import { buyPremium } from './support/premium';
import { collectViolations, GENERAL_SCREENS, RECORD_SCREENS } from './support/screens';

const ALL_SCREENS = [...GENERAL_SCREENS, ...RECORD_SCREENS];

/** Returns a pattern for the path of each route, such as `^/birds/[^/]+/edit$`. */
function listRoutePatterns() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .map((file) => {
      const segments = file
        .replace('.tsx', '')
        .split(sep)
        .filter((segment) => segment !== 'index' && !segment.startsWith('('))
        .map((segment) => (segment.startsWith('[') ? '[^/]+' : segment));
      return new RegExp(`^/${segments.join('/')}$`);
    });
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const expectedColor = colorScheme === 'light' ? 'rgb(250, 246, 238)' : 'rgb(25, 21, 17)';
  await page.emulateMedia({ colorScheme });
  await expect(getScreen(page)).toHaveCSS('background-color', expectedColor);
}

/** Runs every rule in light mode. Dark mode changes only colors, so it runs the color rules. */
async function findViolations(page: Page) {
  // Legacy mode saves opening a second page for each analysis.
  const createAnalyzer = () => new AxeBuilder({ page }).setLegacyMode();
  const lightResults = await createAnalyzer().analyze();
  await setColorScheme(page, 'dark');
  const darkResults = await createAnalyzer()
    .withRules(['color-contrast', 'link-in-text-block'])
    .analyze();
  await setColorScheme(page, 'light');
  return [...lightResults.violations, ...darkResults.violations].flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}`),
  );
}

test('the screen list covers every route', () => {
  const uncoveredPatterns = listRoutePatterns().filter(
    (pattern) => !ALL_SCREENS.some(({ path }) => pattern.test(path)),
  );
  expect(uncoveredPatterns).toEqual([]);
});

test('axe finds no violation on any screen of a fresh install', async ({ page }) => {
  test.slow();
  await openApp(page);
  expect(await collectViolations(page, GENERAL_SCREENS, findViolations)).toEqual([]);
});

test('axe finds no violation on any screen with records', async ({ page }) => {
  test.slow();
  await openApp(page);
  await restoreLongNameDataset(page);
  await buyPremium(page);
  expect(await collectViolations(page, ALL_SCREENS, findViolations)).toEqual([]);
});

test('axe finds no violation on the database error screen', async ({ page }) => {
  await openApp(page);
  await addBird(page, 'Hazel');
  await takeAutomaticSnapshot(page);
  await corruptDatabase(page);
  await page.goto('/');
  await expect(getRow(page, /^10 Jun/, /1 bird/)).toBeVisible();
  expect(await findViolations(page)).toEqual([]);
});

test('a credit can be removed with the keyboard', async ({ page }) => {
  await openApp(page);
  await addBird(page, 'Hazel');
  await page.getByTestId('tab-today').click();
  await clickButton(page, 'Increase total');
  await getButton(page, 'Hazel, 0 eggs').press('Enter');
  await getButton(page, 'Take an egg back').press('Enter');
  await getRow(page, 'Hazel', '1 egg').press('Enter');
  await expect(getButton(page, 'Hazel, 0 eggs')).toBeVisible();
});
