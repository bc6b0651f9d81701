import {
  clickButton,
  expect,
  fillField,
  getAlert,
  getButton,
  getCheckbox,
  getScreen,
  openApp,
  openRecordsPage,
  openTab,
  reloadApp,
  test,
} from './support/app';
import { addBird, changeStatus, openBird } from './support/birds';
import { addTreatment } from './support/health';

test.beforeEach(({ page }) => openApp(page));

test('a treatment warns on Today when no bird has been entered', async ({ page }) => {
  await addTreatment(page, [], 7);
  await openTab(page, 'today');
  await expect(page.getByTestId('withdrawal-notice')).toContainText(
    'Discard eggs from all treated birds through 17 Jun',
  );
});

test('an event without a bird is refused when the flock has birds', async ({ page }) => {
  await addBird(page, 'Maple');
  await openRecordsPage(page, 'Health');
  await clickButton(page, 'Add health event');
  await clickButton(page, 'Save');
  await expect(getAlert(page)).toHaveText('Choose at least one bird.');
});

test('Whole flock selects the birds that were present on the event’s date', async ({ page }) => {
  await addBird(page, 'Maple');
  await addBird(page, 'Hazel');
  await openBird(page, 'Hazel');
  await changeStatus(page, 'Sold', '2026-06-05');
  await openRecordsPage(page, 'Health');
  await clickButton(page, 'Add health event');
  await fillField(page, 'Date', '2026-06-01');
  await getCheckbox(page, 'Whole flock').click();
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Mites, 1 Jun, Maple and Hazel')).toBeVisible();
});

test.describe('with a withdrawal from 10 through 17 June', () => {
  test.beforeEach(async ({ page }) => {
    await addBird(page, 'Maple');
    await addTreatment(page, ['Maple'], 7);
    await openTab(page, 'today');
  });

  test('Today names the hen and marks her chip after a reload', async ({ page }) => {
    await reloadApp(page);
    const notice = page.getByTestId('withdrawal-notice');
    await expect(notice).toContainText('Discard Maple’s eggs through 17 Jun');
    await expect(notice).toContainText('uncredited eggs may be hers');
    await expect(getButton(page, 'Maple, 0 eggs, discard her eggs')).toBeVisible();
  });

  test('the notice ends at midnight after the last day', async ({ page }) => {
    await page.clock.setSystemTime(new Date('2026-06-17T23:50:00+01:00'));
    await reloadApp(page);
    await expect(page.getByTestId('withdrawal-notice')).toBeVisible();
    await page.clock.fastForward('15:00');
    await expect(page.getByTestId('withdrawal-notice')).toBeHidden();
  });

  test('an earlier day shows the withdrawal as applying to today', async ({ page }) => {
    await clickButton(page, 'Previous day');
    await expect(getScreen(page)).toContainText('This applies to today’s eggs.');
    await expect(getButton(page, 'Maple, 0 eggs')).toBeVisible();
  });

  test('deleting the event from the bird’s page ends the withdrawal', async ({ page }) => {
    await openBird(page, 'Maple');
    await clickButton(page, /^Mites/);
    await clickButton(page, 'Delete health event');
    await clickButton(page, 'Delete');
    await expect(getButton(page, 'Add health event')).toBeVisible();
    await openTab(page, 'today');
    await expect(page.getByTestId('withdrawal-notice')).toBeHidden();
  });

  test('For the vet prints the bird’s history instead of the app', async ({ page }) => {
    await openBird(page, 'Maple');
    await page.evaluate(() => {
      const interceptPrint = ({ target }: Event) => {
        if (!(target instanceof HTMLIFrameElement)) return;
        target.contentWindow.print = () => {
          document.body.dataset.printedText = target.contentDocument.body.textContent;
        };
      };
      document.addEventListener('load', interceptPrint, { capture: true });
    });
    await clickButton(page, /^For the vet/);
    await expect(page.locator('body')).toHaveAttribute(
      'data-printed-text',
      /Maple.*Drops.*through 17 Jun 2026/s,
    );
  });
});
