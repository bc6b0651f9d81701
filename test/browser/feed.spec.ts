import {
  chooseOption,
  clickButton,
  expect,
  expectToast,
  getAlert,
  getButton,
  getRow,
  getScreen,
  openApp,
  openRecordsPage,
  setDayTotal,
  submitEditor,
  test,
} from './support/app';
import { addBag } from './support/money';

test.beforeEach(({ page }) => openApp(page));

test('a finished bag priced 12,50 shows its cost per egg', async ({ page }) => {
  await setDayTotal(page, '2026-06-05', 50);
  await addBag(page, { Price: '12,50', Opened: '2026-06-01', Finished: '2026-06-05' });
  await expect(getButton(page, /^Acme/)).toHaveAccessibleName(/£12\.50 · 50 eggs, £0\.25 per egg/);
});

test('a double tap opens one bag, which Undo removes', async ({ page }) => {
  await addBag(page, { Opened: '2026-05-11' });
  await getButton(page, 'Finished, open another like it').dblclick({ delay: 60 });
  await expectToast(page, 'new one opened');
  await expect(getButton(page, /^Acme/)).toHaveCount(2);
  await clickButton(page, 'Undo');
  await expect(getButton(page, /^Acme/)).toHaveText([/Opened 11 May/]);
});

test('a new bag repeats the last one and shows its remaining days', async ({ page }) => {
  await addBag(page, { Opened: '2026-05-01', Finished: '2026-05-31' });
  await submitEditor(page, 'Add bag', { Opened: '2026-05-31' });
  await expect(getRow(page, 'Acme', 'Opened 31 May · 20 kg · £20.00')).toBeVisible();
  await expect(getScreen(page)).toContainText('About 20 days left');
});

test('a bag in another currency is excluded with a note', async ({ page }) => {
  await addBag(page);
  await clickButton(page, 'Add bag');
  await clickButton(page, 'More');
  await chooseOption(page, 'EUR');
  await clickButton(page, 'Save');
  await expect(getScreen(page)).toContainText('Left out: €20.00 spent');
  await expect(getScreen(page)).toContainText('£20.00 in all');
});

test('a finishing date before the opening date shows an error beside its field', async ({
  page,
}) => {
  await openRecordsPage(page, 'Feed');
  await submitEditor(page, 'Add bag', { Weight: '20', Price: '9', Finished: '2026-06-01' });
  await expect(getAlert(page)).toHaveText('A bag can’t be finished before it was opened.');
});
