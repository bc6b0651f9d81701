import type { Page } from '@playwright/test';

import { openTab } from './app';
import { pickFile } from './files';

/** Opens Settings, presses `buttonLabel` and picks a file with `content`. */
export async function pickImportFile(
  page: Page,
  buttonLabel: 'Import eggs' | 'Import birds',
  content: string | Buffer,
  name = 'log.csv',
) {
  await openTab(page, 'settings');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await pickFile(page, buttonLabel, file);
}

export function getImportSummary(page: Page) {
  return page.getByTestId('import-summary');
}
