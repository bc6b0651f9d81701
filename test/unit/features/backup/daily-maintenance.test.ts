import { utimesSync } from 'node:fs';
import { join } from 'node:path';

import { createJob } from '@/domain/job';
import { createBackup, readSnapshot, runDailyMaintenance } from '@/features/backup/operations';
import { logEgg } from '@/store/commands/eggs';

import { addBirdWithPhoto, createInstall, type Install } from '../../../support/backup';
import { readDataset } from '../../../support/store';

let install: Install;

beforeEach(async () => {
  install = await createInstall();
});

test('writes a snapshot of every record', async () => {
  await addBirdWithPhoto(install, 'hazel.jpg', 'pixels');
  await runDailyMaintenance(install);
  const [fileName] = await install.files.listFileNames('snapshots');
  const { dataset } = await readSnapshot(install.files, fileName, createJob());
  expect(dataset).toEqual(readDataset(install.store));
});

test('writes one snapshot a day', async () => {
  await install.store.execute(logEgg);
  await runDailyMaintenance(install);
  await runDailyMaintenance(install);
  expect(await install.files.listFileNames('snapshots')).toHaveLength(1);
});

test('writes no snapshot of a store without records', async () => {
  await runDailyMaintenance(install);
  expect(await install.files.listFileNames('snapshots')).toEqual([]);
});

test.each([
  ['deletes an export from 3 days ago', 72, 0],
  ['keeps an export from an hour ago', 1, 1],
])('%s', async (_name, ageHours, expectedFileCount) => {
  const { fileName } = await createBackup(install, createJob());
  const modifiedAt = new Date(Date.now() - ageHours * 3_600_000);
  utimesSync(join(install.directory, 'exports', fileName), modifiedAt, modifiedAt);
  await runDailyMaintenance(install);
  expect(await install.files.listFileNames('exports')).toHaveLength(expectedFileCount);
});
