import type { Page } from '@playwright/test';

import { clickButton } from './app';

export type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Clicks `buttonName` and selects `file` in the file chooser that opens. */
export async function pickFile(page: Page, buttonName: string, file: PickedFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Clicks `buttonName` and returns the path of the downloaded file. */
export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return (await download).path();
}
