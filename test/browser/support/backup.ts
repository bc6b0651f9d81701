import type { Page } from '@playwright/test';

import { clickButton, expect, expectToast, openTab, reloadApp } from './app';
import { pickFile, type PickedFile } from './files';

export const BACKUP_FIXTURE = 'test/fixtures/backup/version-1.zip';

export async function pickBackup(page: Page, file: PickedFile) {
  await pickFile(page, 'Restore backup', file);
}

/** Restores `file` from Settings. Ends on Settings. */
export async function restoreBackup(page: Page, file: PickedFile) {
  await openTab(page, 'settings');
  await pickBackup(page, file);
  await clickButton(page, 'Replace my records');
  await expectToast(page, 'Records restored');
}

/** Reloads the app, and waits for the automatic snapshot that follows a launch. */
export async function takeAutomaticSnapshot(page: Page) {
  await reloadApp(page);
  const hasSnapshot = () =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      for await (const [name, handle] of await root.getDirectoryHandle('snapshots')) {
        if (name.endsWith('.zip') && (await handle.getFile()).size > 0) return true;
      }
      return false;
    });
  await expect.poll(hasSnapshot).toBe(true);
}

/** Closes the app, then overwrites the header of the SQLite file in the browser's storage. */
export async function corruptDatabase(page: Page) {
  await page.goto('/metadata.json');
  const overwriteHeader = () =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
        const content = await (await handle.getFile()).arrayBuffer();
        const position = new TextDecoder('latin1').decode(content).indexOf('SQLite format 3');
        if (position < 0) continue;
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position, data: 'corrupt header!' });
        await stream.close();
      }
    });
  // The closed page's worker can hold its file locks for a moment.
  await expect(overwriteHeader).toPass();
}

export function hasCorruptDatabase(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      if ((await (await handle.getFile()).text()).includes('corrupt header!')) return true;
    }
    return false;
  });
}
