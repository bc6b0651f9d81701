import {
  chooseOption,
  clickButton,
  expect,
  expectDayTotal,
  expectFigure,
  getScreen,
  openApp,
  openTab,
  setDayTotal,
  test,
} from './support/app';
import { addBird, openBird } from './support/birds';
import { openCharts, openEggList } from './support/charts';

test('acceptance 3: correcting yesterday from 3 to 5 shows 5 in the 7-day chart', async ({
  page,
}) => {
  await openApp(page);
  await setDayTotal(page, '2026-06-09', 3);
  await clickButton(page, 'Next day');
  await setDayTotal(page, '2026-06-09', 5);
  await openCharts(page, '7 d');
  const chart = page.getByRole('img', { name: 'Eggs by day' });
  const { width } = (await chart.boundingBox())!;
  await chart.click({ position: { x: width * 0.8, y: 80 } });
  await expect(page.getByTestId('egg-chart')).toContainText('9 Jun: 5 eggs');
});

test('acceptance 4: one of 4 eggs credited shows as Hen A 1 and Uncredited 3', async ({ page }) => {
  await openApp(page);
  await addBird(page, 'Hen A');
  await openTab(page, 'today');
  await setDayTotal(page, '2026-06-10', 4);
  await clickButton(page, 'Hen A, 0 eggs');
  await expect(getScreen(page)).toContainText('uncredited: 3');
  await openCharts(page);
  const rows = page.getByRole('list', { name: 'Eggs by hen' }).getByRole('listitem');
  await expect(rows).toHaveText([/^Hen A\s*1$/, /^Uncredited\s*3$/]);
});

test('acceptance 9: on standard, 1 y is locked and opens Upgrade', async ({ page }) => {
  await openApp(page);
  await openCharts(page);
  await chooseOption(page, '1 y, locked');
  await expect(page.getByRole('heading', { name: 'Upgrade', level: 1 })).toBeVisible();
});

test('the first egg replaces the empty state with charts', async ({ page }) => {
  await openApp(page);
  await openCharts(page);
  await expect(getScreen(page)).toContainText('No eggs logged yet');
  await page.getByTestId('egg-button').click();
  await expectFigure(page, '1 egg');
});

test('Open this day shows the selected day on Today', async ({ page }) => {
  await openApp(page);
  await setDayTotal(page, '2026-06-09', 6);
  await clickButton(page, 'Next day');
  await openCharts(page);
  await clickButton(page, 'Earlier day');
  await clickButton(page, 'Open this day');
  await expectDayTotal(page, 6);
});

test('the chart lists each day once over a clock change', async ({ page }) => {
  await openApp(page, '2026-03-31T00:10:00+01:00');
  await setDayTotal(page, '2026-03-28', 2);
  await setDayTotal(page, '2026-03-29', 3);
  await setDayTotal(page, '2026-03-30', 0);
  await openCharts(page, '7 d');
  await expect(await openEggList(page)).toHaveText([
    /25 Mar\s*no entry/,
    /26 Mar\s*no entry/,
    /27 Mar\s*no entry/,
    /28 Mar\s*2 eggs/,
    /29 Mar\s*3 eggs/,
    /30 Mar\s*0 eggs/,
    /31 Mar\s*no entry/,
  ]);
});

test('a bird page counts her credited eggs for each period', async ({ page }) => {
  await openApp(page);
  await addBird(page, 'Hazel');
  await openTab(page, 'today');
  for (const date of ['2026-05-11', '2026-06-03', '2026-06-04']) {
    await setDayTotal(page, date, 2);
    await clickButton(page, 'Hazel, 0 eggs');
  }
  await openBird(page, 'Hazel');
  await expectFigure(page, '1 in 7 d');
  await expectFigure(page, '2 in 30 d');
  await expectFigure(page, '3 all time');
  await expectFigure(page, 'First egg 11 May');
  await expectFigure(page, 'Last credited egg 4 Jun');
});
