import type { Page } from '@playwright/test';

import { clickButton, openTab } from './app';

/** Opens Settings, presses `buttonLabel` and picks a file with `content`. */
export async function pickImportFile(
  page: Page,
  buttonLabel: 'Import eggs' | 'Import birds',
  content: string | Buffer,
  name = 'log.csv',
) {
  await openTab(page, 'settings');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonLabel);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export function getImportSummary(page: Page) {
  return page.getByTestId('import-summary');
}
