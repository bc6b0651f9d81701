import {
  clickButton,
  expect,
  expectToast,
  fillField,
  getAlert,
  getButton,
  getScreen,
  openApp,
  test,
} from './support/app';
import { openFlockList } from './support/flocks';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openFlockList(page);
  await clickButton(page, 'Add flock');
});

test('an editor opens inside the tab that links to it', async ({ page }) => {
  await expect(getScreen(page)).toContainText('New flock');
  await expect(page.getByTestId('tab-today')).toHaveAttribute('aria-current', 'true');
});

test('a blank name shows an error beside its field', async ({ page }) => {
  await fillField(page, 'Name', '   ');
  await clickButton(page, 'Save');
  await expect(getAlert(page)).toHaveText('Enter a name.');
});

test('two immediate presses of Save store one record', async ({ page }) => {
  await fillField(page, 'Name', 'Orchard');
  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expectToast(page, 'Flock saved');
  await expect(getButton(page, /^Orchard/)).toHaveCount(1);
});

test('Keep editing cancels leaving and keeps the typed text', async ({ page }) => {
  await fillField(page, 'Name', 'Orchard');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await expect(getScreen(page).getByLabel('Name')).toHaveValue('Orchard');
});

test('Discard leaves the editor without saving', async ({ page }) => {
  await fillField(page, 'Name', 'Orchard');
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await expect(getButton(page, 'Add flock')).toBeVisible();
  await expect(getButton(page, /^Orchard/)).toHaveCount(0);
});
