import {
  chooseOption,
  clickButton,
  expect,
  expectFigure,
  getAlert,
  getRow,
  getScreen,
  loadSampleFlock,
  openApp,
  openRecordsPage,
  setDayTotal,
  submitEditor,
  test,
} from './support/app';
import { addBag } from './support/money';

test.beforeEach(({ page }) => openApp(page));

test('feed, an expense and a sale give the full cost and the shop comparison', async ({ page }) => {
  await setDayTotal(page, '2026-06-05', 120);
  await addBag(page);
  await openRecordsPage(page, 'Money');
  await submitEditor(page, 'Add expense', { Amount: '10' });
  await submitEditor(page, 'Add sale or gift', { Eggs: '24', Amount: '7' });
  await submitEditor(page, /^Compare with the shop/, { 'Shop price per dozen': '3.60' });
  await expectFigure(page, '£0.25 full cost per egg');
  // 8 dozen kept at 3.60, plus 7.00 earned, minus 30.00 spent.
  await expect(getScreen(page)).toContainText('You’re £5.80 ahead');
});

test('a gift during a withdrawal has a warning in the editor and the list', async ({ page }) => {
  await loadSampleFlock(page);
  await openRecordsPage(page, 'Money');
  await clickButton(page, 'Add sale or gift');
  await chooseOption(page, 'Given away');
  await expect(getAlert(page)).toContainText('Discard Maple’s eggs');
  await clickButton(page, 'Save');
  await expect(getRow(page, '12 eggs given away', '10 Jun · During a withdrawal')).toBeVisible();
});

test('a deleted expense is excluded from the total', async ({ page }) => {
  await openRecordsPage(page, 'Money');
  await submitEditor(page, 'Add expense', { Amount: '10' });
  await clickButton(page, /^Bedding/);
  await clickButton(page, 'Delete expense');
  await clickButton(page, 'Delete');
  await expectFigure(page, '£0.00 spent');
});
