import {
  clickButton,
  expect,
  expectFigure,
  getScreen,
  loadSampleFlock,
  openApp,
  openTab,
  setDayTotal,
  test,
} from './support/app';
import { addBird, changeStatus, openBird } from './support/birds';
import { openCharts } from './support/charts';
import { buyPremium } from './support/premium';

test('the summary counts a short gap and excludes an unlogged today', async ({ page }) => {
  await openApp(page);
  await setDayTotal(page, '2026-06-03', 1);
  await setDayTotal(page, '2026-06-06', 2);
  await setDayTotal(page, '2026-06-09', 1);
  await addBird(page, 'Hazel');
  await openCharts(page, '7 d');
  await expectFigure(page, '0.5 a day');
  await expectFigure(page, '50% lay rate');
  await expect(getScreen(page)).toContainText('Down 50% on the 7 days before');
  await expect(getScreen(page)).toContainText('4 days counted without an entry, 1 left out');
});

test('the readout includes temperature and daylight', async ({ page }) => {
  await openApp(page);
  await loadSampleFlock(page);
  await openCharts(page);
  await expect(page.getByTestId('egg-chart')).toContainText(/\d+° \/ \d+°C · 16\.6\sh light/);
});

test('premium shows an earlier year in the comparison and the heat map', async ({ page }) => {
  await openApp(page);
  await setDayTotal(page, '2025-06-05', 4);
  await setDayTotal(page, '2026-06-10', 3);
  await buyPremium(page);
  await openCharts(page, '1 y');
  await expect(page.getByTestId('year-comparison')).toContainText(
    /June 2026: 3\sa\sday\s*4 in 2025/,
  );
  await clickButton(page, 'Earlier year');
  await expect(page.getByTestId('heat-map')).toContainText(/Year heat map\s*4 eggs/);
});

test('a drop notice on Today links to the dated facts on Charts', async ({ page }) => {
  await openApp(page, '2026-05-30T10:00:00+01:00');
  for (const day of ['03', '07', '11', '15']) await setDayTotal(page, `2026-05-${day}`, 16);
  for (const day of ['19', '23', '27']) await setDayTotal(page, `2026-05-${day}`, 8);
  await clickButton(page, 'Next day');
  await addBird(page, 'Hazel');
  await openBird(page, 'Hazel');
  await changeStatus(page, 'Broody', '2026-05-16');
  await openTab(page, 'today');
  await clickButton(page, 'See what changed');
  const card = page.getByTestId('laying-drop');
  await expect(card).toContainText('Down to 2 a day in the last 14 days, from 4');
  await expect(
    card.getByRole('button', { name: 'Hazel went broody', description: '16 May' }),
  ).toBeVisible();
});
