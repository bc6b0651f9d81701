import { readFileSync } from 'node:fs';

import { clickButton, expect, loadSampleFlock, openApp, test } from './support/app';

const SAMPLE_FILE_COUNT = 14;

test('acceptance 12: Export CSV downloads a file per record type', async ({ page }) => {
  const textByFileName: Record<string, string> = {};
  page.on('download', async (download) => {
    textByFileName[download.suggestedFilename()] = readFileSync(await download.path(), 'utf8');
  });
  await openApp(page);
  await loadSampleFlock(page);
  await clickButton(page, 'Export CSV');
  await expect.poll(() => Object.keys(textByFileName)).toHaveLength(SAMPLE_FILE_COUNT);
  expect(textByFileName).toMatchObject({
    'eggs.csv': expect.stringContaining('Back garden,Hazel,1'),
    'birds.csv': expect.stringContaining('Hazel,Back garden,Buff Orpington'),
    'health.csv': expect.stringContaining('Mites'),
    'feed.csv': expect.stringContaining('Meadow Mill,Layer pellets,20'),
  });
});
