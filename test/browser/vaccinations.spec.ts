import {
  chooseOption,
  clickButton,
  expect,
  expectToast,
  fillField,
  getButton,
  getCheckbox,
  getScreen,
  loadSampleFlock,
  openApp,
  openTab,
  test,
} from './support/app';
import { addBird } from './support/birds';
import { openNewVaccination } from './support/health';

const OVERDUE_TEXT = 'Marek’s dose overdue since 8 Jun';

test.beforeEach(({ page }) => openApp(page));

test('a named vaccine covers a chick batch', async ({ page }) => {
  await loadSampleFlock(page);
  await openNewVaccination(page);
  await chooseOption(page, 'Other');
  await fillField(page, 'Name of the vaccine', 'Fowl pox');
  await getCheckbox(page, /^Chicks hatched/).click();
  await clickButton(page, 'Save');
  await expect(getButton(page, /^Fowl pox, 10 Jun, Chicks hatched/)).toBeVisible();
});

test.describe('with an overdue dose', () => {
  test.beforeEach(async ({ page }) => {
    await addBird(page, 'Maple');
    await openNewVaccination(page);
    await fillField(page, 'Date', '2026-05-08');
    await getCheckbox(page, 'Maple').click();
    await fillField(page, 'Next dose', '2026-06-08');
    await fillField(page, 'Vet', 'Riverside Vets');
    await clickButton(page, 'Save');
    await expect(getButton(page, 'Skip')).toBeVisible();
  });

  test('Record this dose clears the notice on Today', async ({ page }) => {
    await openTab(page, 'today');
    await expect(getScreen(page)).toContainText(OVERDUE_TEXT);
    await clickButton(page, 'Record this dose');
    await clickButton(page, 'Save');
    await expect(page.getByTestId('day-total')).toBeVisible();
    await expect(getScreen(page)).not.toContainText(OVERDUE_TEXT);
  });

  test('a dose recorded from the earlier record repeats its vaccine, birds and vet', async ({
    page,
  }) => {
    await clickButton(page, /^Marek’s, 8 May/);
    await expect(getButton(page, 'Delete vaccination')).toBeVisible();
    await clickButton(page, 'Record this dose');
    await expect(getButton(page, 'Delete vaccination')).toBeHidden();
    await clickButton(page, 'Save');
    await expect(getButton(page, 'Delete vaccination')).toBeVisible();
    await clickButton(page, 'Back');
    await expect(getButton(page, 'Marek’s, 10 Jun, Maple, Riverside Vets')).toBeVisible();
  });

  test('Undo restores a skipped dose', async ({ page }) => {
    await clickButton(page, 'Skip');
    await expectToast(page, 'Dose skipped');
    await expect(getScreen(page)).not.toContainText(OVERDUE_TEXT);
    await clickButton(page, 'Undo');
    await expect(getScreen(page)).toContainText(OVERDUE_TEXT);
  });
});
