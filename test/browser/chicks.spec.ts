import {
  clickButton,
  expect,
  expectToast,
  fillField,
  getAlert,
  getButton,
  getRow,
  getScreen,
  openApp,
  openTab,
  reloadApp,
  test,
} from './support/app';
import { openBird } from './support/birds';
import { addChickBatch, addChickPhoto, addDuckIncubation } from './support/chicks';

test.beforeEach(({ page }) => openApp(page));

test('more chicks than hatched shows an error and keeps the typed count', async ({ page }) => {
  await addChickBatch(page, 4);
  await clickButton(page, 'Edit');
  await fillField(page, 'Current count', '9');
  await clickButton(page, 'Save');
  await expect(getAlert(page)).toHaveText('There can’t be more chicks than hatched.');
  await expect(getScreen(page).getByLabel('Current count')).toHaveValue('9');
});

test('a graduated chick becomes a bird with its age and vaccination', async ({ page }) => {
  await addChickBatch(page, 2);
  await clickButton(page, 'Add vaccination');
  await clickButton(page, 'Save');
  await clickButton(page, 'Graduate');
  await fillField(page, 'Name of bird 1', 'Pip');
  await clickButton(page, 'Save');
  await expectToast(page, 'Batch graduated');
  await openBird(page, 'Pip');
  for (const expectedText of ['Point of lay', '5 weeks', 'Marans × Silkie', 'Marek’s']) {
    await expect(getScreen(page)).toContainText(expectedText);
  }
});

test('graduation on the standard tier adds birds only up to the limit', async ({ page }) => {
  await addChickBatch(page, 7);
  await clickButton(page, 'Graduate');
  await expect(getScreen(page)).toContainText('Room for 5 of them');
  await clickButton(page, 'Save');
  await expectToast(page, 'Batch graduated');
  await openTab(page, 'flock');
  await expect(getScreen(page)).toContainText('5/5');
});

test('a graduated batch lets only its photos be added, dated and deleted', async ({ page }) => {
  await addChickBatch(page, 3);
  await clickButton(page, 'Graduate');
  await fillField(page, 'Add to the flock as birds', '0');
  await clickButton(page, 'Save');
  await expect(getScreen(page)).toContainText('Graduated 10 Jun');
  await expect(getButton(page, /^(Edit|Graduate|One fewer|Add vaccination)$/)).toHaveCount(0);

  await addChickPhoto(page);
  await clickButton(page, 'Photo, 5 weeks old, 10 Jun');
  await fillField(page, 'Taken on', '2026-05-04');
  await clickButton(page, 'Save');
  await clickButton(page, 'Photo, 3 days old, 4 May');
  await clickButton(page, 'Delete photo');
  await clickButton(page, 'Delete');
  await expect(getScreen(page)).toContainText('No photos yet');
});

test('an edited incubation length moves the countdown', async ({ page }) => {
  await addDuckIncubation(page, '2026-06-01');
  await expect(getScreen(page)).toContainText('Due in 19 days');
  await clickButton(page, 'Edit');
  await fillField(page, 'Incubation length', '35');
  await clickButton(page, 'Save');
  await expect(getScreen(page)).toContainText('Due in 26 days');
});

test('a hatch recorded from Today gives a hatch rate and a batch', async ({ page }) => {
  await addDuckIncubation(page, '2026-05-13');
  await openTab(page, 'today');
  await expect(getScreen(page)).toContainText('8 duck eggs due today');
  await clickButton(page, 'Record the hatch');
  await fillField(page, 'Hatched', '6');
  await clickButton(page, 'Save');
  await expectToast(page, 'Hatch saved');
  await reloadApp(page);
  await openTab(page, 'records');
  await getRow(page, 'Chicks', '6 in the brooder').click();
  await expect(getButton(page, /^8 duck eggs.*75% hatch rate$/)).toBeVisible();
  await expect(getButton(page, /^6 ducklings/)).toBeVisible();
});
