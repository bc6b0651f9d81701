import type { Page } from '@playwright/test';

import {
  chooseOption,
  clickButton,
  expectToast,
  fillField,
  getButton,
  openRecordsPage,
} from './app';
import { pickFile } from './files';

/** Adds a batch of chicks hatched on 1 May 2026, and opens its page. */
export async function addChickBatch(page: Page, chickCount: number) {
  await openRecordsPage(page, 'Chicks');
  await clickButton(page, 'Add batch');
  await fillField(page, 'Hatch date', '2026-05-01');
  await fillField(page, 'Starting count', String(chickCount));
  await fillField(page, 'Parent breed 1', 'Marans');
  await fillField(page, 'Parent breed 2', 'Silkie');
  await clickButton(page, 'Save');
  await clickButton(page, new RegExp(`^${chickCount} chicks`));
}

/** Sets eight duck eggs on `date`, and opens their page. */
export async function addDuckIncubation(page: Page, date: string) {
  await openRecordsPage(page, 'Chicks');
  await clickButton(page, 'Set eggs to hatch');
  await chooseOption(page, 'Duck');
  await fillField(page, 'Eggs set', '8');
  await fillField(page, 'Set on', date);
  await clickButton(page, 'Save');
  await clickButton(page, /^8 duck eggs/);
}

/** Adds a photo from the batch page, which must be showing. */
export async function addChickPhoto(page: Page) {
  await clickButton(page, 'Add photo');
  await pickFile(page, 'Choose photo', 'assets/icon.png');
  await getButton(page, 'Remove photo').waitFor();
  await clickButton(page, 'Save');
  await expectToast(page, 'Photo saved');
}
