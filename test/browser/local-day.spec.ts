import {
  expect,
  expectDayTotal,
  expectToast,
  fillField,
  getButton,
  openApp,
  test,
} from './support/app';

const ZONE_CASES = [
  { timezoneId: 'America/Los_Angeles', time: '2026-06-10T20:25:00-07:00' },
  { timezoneId: 'Australia/Sydney', time: '2026-06-10T00:10:00+10:00' },
];

for (const { timezoneId, time } of ZONE_CASES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`an egg at ${time} is logged on 10 June`, async ({ page }) => {
      await openApp(page, time);
      await page.getByTestId('egg-button').click();
      await expect(getButton(page, /10 Jun: 1 egg/)).toBeVisible();
    });
  });
}

test('Today advances to the next day at local midnight', async ({ page }) => {
  await openApp(page, '2026-06-10T23:55:00+01:00');
  await page.getByTestId('egg-button').click();
  await expectToast(page, 'Egg 1 today');
  await page.clock.fastForward('05:00');
  await expect(page.getByLabel('Choose a day')).toHaveValue('2026-06-11');
  await expectDayTotal(page, 0);
});

test('a future day cannot be selected', async ({ page }) => {
  await openApp(page);
  await fillField(page, 'Choose a day', '2026-06-11');
  await expect(page.getByLabel('Choose a day')).toHaveValue('2026-06-10');
  await expect(getButton(page, 'Next day')).toBeDisabled();
});
