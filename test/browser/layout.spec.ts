import type { Page } from '@playwright/test';

import { clickButton, expect, getButton, openApp, test } from './support/app';
import { restoreLongNameDataset } from './support/long-name-records';
import { buyPremium } from './support/premium';
import { collectViolations, GENERAL_SCREENS, RECORD_SCREENS } from './support/screens';

test.use({ viewport: { width: 320, height: 568 } });

/** Lists each text and control that extends past the side of the card, chip or page around it. */
function findOverflows(page: Page) {
  const regions = page.getByRole('main').or(page.getByRole('dialog'));
  return regions
    .locator('[dir=auto]:visible, [tabindex="0"]:visible, input:visible')
    .evaluateAll((elements) => {
      function isOverflowing(element: Element) {
        const { left, right } = element.getBoundingClientRect();
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          const { backgroundColor, overflowX } = getComputedStyle(parent);
          if (overflowX === 'auto') return false;
          const bounds = parent.getBoundingClientRect();
          const hasVisibleEdge = backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowX === 'hidden';
          if (hasVisibleEdge && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
        }
        return false;
      }
      return elements
        .filter(isOverflowing)
        .map((element) => element.ariaLabel ?? element.textContent);
    });
}

test('no screen overflows at 320 px with 40-character names', async ({ page }) => {
  test.slow();
  await openApp(page);
  await restoreLongNameDataset(page);
  await buyPremium(page);
  expect(
    await collectViolations(page, [...GENERAL_SCREENS, ...RECORD_SCREENS], findOverflows),
  ).toEqual([]);
});

test('the day arrows stay on their row when the title becomes Yesterday', async ({ page }) => {
  await openApp(page);
  const { y: expectedY } = await getButton(page, 'Previous day').boundingBox();
  await clickButton(page, 'Previous day');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Yesterday');
  expect((await getButton(page, 'Previous day').boundingBox()).y).toBe(expectedY);
});
