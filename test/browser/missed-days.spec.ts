import {
  chooseOption,
  clickButton,
  expect,
  expectDayTotal,
  expectToast,
  fillField,
  getButton,
  getScreen,
  openApp,
  setDayTotal,
  test,
} from './support/app';

test.beforeEach(({ page }) => openApp(page));

test('"No eggs today" logs a 0 in one tap', async ({ page }) => {
  await clickButton(page, 'No eggs today');
  await expect(getButton(page, /10 Jun: 0 eggs/)).toBeVisible();
});

test('a tap on a calendar day of another year opens that day', async ({ page }) => {
  await setDayTotal(page, '2019-06-04', 7);
  await fillField(page, 'Choose a day', '2026-06-10');
  await clickButton(page, 'Calendar');
  await clickButton(page, /choose a year/);
  await chooseOption(page, '2019');
  await clickButton(page, '4 Jun 2019: 7 eggs');
  await expectDayTotal(page, 7);
});

test('a range marked away shows on the calendar', async ({ page }) => {
  await clickButton(page, 'Calendar');
  await clickButton(page, 'Mark days');
  await chooseOption(page, 'Away');
  await fillField(page, 'First day', '2026-06-03');
  await clickButton(page, 'Save');
  await expect(getButton(page, /2026: away/)).toHaveCount(7);
});

test('a collection after a gap can be spread and put back', async ({ page }) => {
  await setDayTotal(page, '2026-06-07', 2);
  await setDayTotal(page, '2026-06-10', 7);
  await clickButton(page, 'Spread the eggs');
  await expectToast(page, 'Eggs spread');
  await expectDayTotal(page, 3);
  await expect(getButton(page, /9 Jun: 2 eggs/)).toBeVisible();
  await clickButton(page, 'Put back');
  await expectDayTotal(page, 7);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('calendar weeks start on Sunday', async ({ page }) => {
    await clickButton(page, 'Calendar');
    await expect(getScreen(page)).toContainText('SMTWTFS');
  });
});
