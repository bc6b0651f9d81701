import {
  chooseOption,
  clickButton,
  expect,
  expectToast,
  fillField,
  getButton,
  getRow,
  getScreen,
  loadSampleFlock,
  openApp,
  openTab,
  reloadApp,
  test,
} from './support/app';
import { addBird, changeStatus, getBirdCard, openBird } from './support/birds';

test.beforeEach(({ page }) => openApp(page));

test.describe('with five birds in care on the standard tier', () => {
  test.beforeEach(async ({ page }) => {
    await loadSampleFlock(page);
    await addBird(page, 'Olive');
  });

  test('acceptance 5: adding a sixth bird opens Upgrade and saves no bird', async ({ page }) => {
    await clickButton(page, 'Add bird');
    await expect(page).toHaveURL(/\/upgrade/);
    await reloadApp(page);
    await openTab(page, 'flock');
    await expect(page.getByTestId('care-meter')).toContainText('5/5');
  });

  test('acceptance 6: after one is sold, a bird can be added and the meter shows 5/5', async ({
    page,
  }) => {
    await openBird(page, 'Olive');
    await changeStatus(page, 'Sold');
    await addBird(page, 'Poppy');
    await expect(getBirdCard(page, 'Poppy')).toBeVisible();
    await expect(page.getByTestId('care-meter')).toContainText('5/5');
  });

  test('restoring a status opens Upgrade and keeps the typed text', async ({ page }) => {
    await clickButton(page, 'No longer here (2)');
    await getBirdCard(page, 'Clover').click();
    await clickButton(page, 'Edit');
    await fillField(page, 'Name', 'Lucky Clover');
    await chooseOption(page, 'Laying');
    await clickButton(page, 'Save');
    await expect(page).toHaveURL(/\/upgrade/);
    await clickButton(page, 'Back');
    await expect(getScreen(page).getByLabel('Name')).toHaveValue('Lucky Clover');
  });
});

test.describe('with one hen', () => {
  test.beforeEach(async ({ page }) => {
    await addBird(page, 'Hazel');
    await openBird(page, 'Hazel');
  });

  test('her card shows a suggested breed, her age and her status after a reload', async ({
    page,
  }) => {
    await clickButton(page, 'Edit');
    await fillField(page, 'Breed', 'buff');
    await clickButton(page, 'Buff Orpington');
    await fillField(page, 'Hatch date', '2023-10-10');
    await chooseOption(page, 'Moulting');
    await clickButton(page, 'Save');
    await expect(getButton(page, 'Change status')).toBeVisible();
    await reloadApp(page);
    await openTab(page, 'flock');
    await expect(getBirdCard(page, 'Hazel')).toHaveAccessibleName(
      'Hazel, Buff Orpington, 2 y 8 mo, Moulting, 0 eggs in 7 days',
    );
  });

  test('an open editor keeps a status that was changed in another tab', async ({ page }) => {
    await page.goto(`/(today)${new URL(page.url()).pathname}/edit`);
    await fillField(page, 'Name', 'Hazelnut');
    await openBird(page, 'Hazel');
    await changeStatus(page, 'Broody');
    await page.getByTestId('tab-today').click();
    await clickButton(page, 'Save');
    await expectToast(page, 'Bird saved');
    await openTab(page, 'flock');
    await expect(getBirdCard(page, 'Hazelnut')).toContainText('Broody');
  });

  test('deleting a mistaken sale returns her to the list', async ({ page }) => {
    await changeStatus(page, 'Sold', '2026-06-08');
    await getRow(page, 'Sold', '8 Jun 2026').click();
    await clickButton(page, 'Delete entry');
    await clickButton(page, 'Delete');
    await expectToast(page, 'Entry deleted');
    await openTab(page, 'flock');
    await expect(getBirdCard(page, 'Hazel')).toContainText('Laying');
  });

  test('a quail is weighed in grams', async ({ page }) => {
    await clickButton(page, 'Edit');
    await clickButton(page, 'More');
    await chooseOption(page, 'Quail');
    await clickButton(page, 'Save');
    await clickButton(page, 'Add weight');
    await fillField(page, 'Weight', '245');
    await clickButton(page, 'Save');
    await expect(getRow(page, '245 g', '10 Jun 2026')).toBeVisible();
  });

  test('deleting her returns to the empty list', async ({ page }) => {
    await clickButton(page, 'Edit');
    await clickButton(page, 'Delete bird');
    await clickButton(page, 'Delete');
    await expect(getButton(page, 'Add your first hen')).toBeVisible();
  });
});
