import type { Page } from '@playwright/test';

import { chooseOption, clickButton, expect, getButton, getScreen } from './app';
import { BACKUP_FIXTURE, pickBackup } from './backup';
import { pickImportFile } from './import';
import { createLongName, LONG_NAME_DATASET } from './long-name-records';

export interface ScreenCase {
  path: string;
  /** A heading that is visible once the screen or sheet has rendered. */
  heading: string | RegExp;
  /** Opens a screen that navigation to `path` does not. */
  open?(page: Page): Promise<void>;
  /** Opens a sheet or another state of the screen at `path`. */
  interact?(page: Page): Promise<void>;
}

const createClickAction = (name: string | RegExp) => (page: Page) =>
  getButton(page, name).first().click();

const EGG_LOG = `Date,${createLongName(0)},Zoë\n2026-06-09,1,1\nsoon,1,1`;
const BIRD_LIST = `Name,Breed\n${createLongName(10)},Sussex`;

/** The screens that need no record. */
export const GENERAL_SCREENS: ScreenCase[] = [
  { path: '/', heading: 'Today' },
  { path: '/', heading: 'Your flocks', interact: createClickAction(/switch flock$/) },
  { path: '/calendar', heading: 'Calendar' },
  { path: '/calendar', heading: 'Choose a year', interact: createClickAction(/choose a year$/) },
  { path: '/day-range/new', heading: 'Mark days' },
  { path: '/weather/2026-06-10', heading: 'Weather' },
  { path: '/flock', heading: 'Flock' },
  { path: '/former-birds', heading: 'No longer here' },
  { path: '/birds/new/edit', heading: 'New bird' },
  { path: '/birds/unknown', heading: 'Not found' },
  { path: '/records', heading: 'Records' },
  { path: '/charts', heading: 'Charts' },
  { path: '/chicks', heading: 'Chicks' },
  { path: '/chick-batch/new/edit', heading: 'New batch' },
  { path: '/incubation/new/edit', heading: 'Set eggs' },
  { path: '/health', heading: 'Health' },
  { path: '/health-event/new', heading: 'Health event' },
  { path: '/vaccinations', heading: 'Vaccinations' },
  { path: '/vaccination/new', heading: 'Vaccination' },
  { path: '/feed', heading: 'Feed' },
  { path: '/feed-bag/new', heading: 'New bag' },
  { path: '/money', heading: 'Money' },
  { path: '/expense/new', heading: 'New expense' },
  { path: '/egg-transfer/new', heading: 'New sale' },
  { path: '/shop-price', heading: 'Shop price' },
  { path: '/year-card', heading: 'Year card' },
  { path: '/snapshots', heading: 'Snapshots' },
  { path: '/flocks', heading: 'Flocks' },
  { path: '/flocks/new', heading: 'New flock', interact: createClickAction('Save') },
  { path: '/location', heading: 'Location' },
  { path: '/upgrade', heading: /^(Room for every hen|It’s all yours)$/ },
  { path: '/settings', heading: 'Settings' },
  {
    path: '/settings',
    heading: 'Restore this backup?',
    interact: (page) => pickBackup(page, BACKUP_FIXTURE),
  },
  {
    path: '/import-eggs',
    heading: 'Columns',
    open: (page) => pickImportFile(page, 'Import eggs', EGG_LOG),
  },
  {
    path: '/import-birds',
    heading: 'Columns',
    open: (page) => pickImportFile(page, 'Import birds', BIRD_LIST),
  },
];

const { flocks, birds, chickBatches, incubations } = LONG_NAME_DATASET;
const birdPath = `/birds/${birds[0].id}`;
const batchId = chickBatches.find((batch) => batch.status === 'brooding').id;
const incubationId = incubations.find((incubation) => incubation.endedOn === null).id;

/** The screens that need premium and the records of `LONG_NAME_DATASET`. */
export const RECORD_SCREENS: ScreenCase[] = [
  { path: birdPath, heading: birds[0].name },
  { path: birdPath, heading: /^How is/, interact: createClickAction('Change status') },
  { path: `${birdPath}/arrival`, heading: 'Arrival' },
  { path: `${birdPath}/history/1`, heading: 'Edit entry' },
  { path: `${birdPath}/weights/new`, heading: 'New weight' },
  { path: `${birdPath}/edit`, heading: /^Delete/, interact: createClickAction('Delete bird') },
  { path: `/flocks/${flocks[0].id}/remove`, heading: 'Remove flock' },
  { path: `/chick-batch/${batchId}`, heading: 'Growing up' },
  { path: `/chick-batch/${batchId}/graduate`, heading: 'Graduate' },
  { path: `/chick-photo/${batchId}/new`, heading: 'New photo' },
  { path: `/incubation/${incubationId}`, heading: 'Dates' },
  { path: `/incubation/${incubationId}/hatch`, heading: 'Hatch' },
  {
    path: '/charts',
    heading: 'About these figures',
    interact: createClickAction('About these figures'),
  },
  { path: '/charts', heading: 'Eggs by day', interact: createClickAction('Show as a list') },
  {
    path: '/charts',
    heading: 'Year against year',
    interact: (page) => chooseOption(page, '1 y'),
  },
];

/** Navigates as the browser's history buttons do, which avoids loading the app again. */
export function navigateToPath(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Opens each of `screens`, and returns the violations that `findViolations` reports, with their screen. */
export async function collectViolations(
  page: Page,
  screens: ScreenCase[],
  findViolations: (page: Page) => Promise<string[]>,
) {
  const violations: string[] = [];
  const collapsedSection = getScreen(page).getByRole('button', { name: 'More', expanded: false });
  for (const { path, heading, open, interact } of screens) {
    await (open ? open(page) : navigateToPath(page, path));
    await interact?.(page);
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    const isSheetOpen = await page.getByRole('dialog').isVisible();
    if (!isSheetOpen && (await collapsedSection.isVisible())) await collapsedSection.click();
    for (const violation of await findViolations(page))
      violations.push(`${path} (${heading}): ${violation}`);
    if (isSheetOpen) await clickButton(page, 'Close');
  }
  return violations;
}
