import { truncateSync } from 'node:fs';
import { join } from 'node:path';

import { listSnapshotDetails, runDailyMaintenance } from '@/features/backup/operations';
import { deleteUnreferencedPhotos } from '@/features/backup/operations/photo-cleanup';
import { deleteBird } from '@/store/commands/birds';
import { recoverDataset } from '@/store/commands/dataset';
import { setDeviceState } from '@/store/commands/settings';
import { RECOVERED_PHOTO_STATE } from '@/store/photo-recovery';

import {
  addBirdWithPhoto,
  createInstall,
  transferRecords,
  writePhoto,
  type Install,
} from '../../../support/backup';

let install: Install;

beforeEach(async () => {
  install = await createInstall();
});

async function listPhotosAfterCleanups(launchIds = ['first', 'second']) {
  for (const launchId of launchIds) await deleteUnreferencedPhotos(install, launchId);
  return install.files.listFileNames('photos');
}

async function deleteBirdAfterSnapshot() {
  const bird = await addBirdWithPhoto(install, 'hazel.jpg', 'pixels');
  await runDailyMaintenance(install);
  await install.store.execute(deleteBird, bird.id);
}

test('deletes a photo that is unreferenced in two launches', async () => {
  await writePhoto(install, 'discarded.jpg', 'pixels');
  expect(await listPhotosAfterCleanups()).toEqual([]);
});

test('keeps an unreferenced photo during the launch in which a form can hold it', async () => {
  await writePhoto(install, 'draft.jpg', 'pixels');
  expect(await listPhotosAfterCleanups(['first', 'first'])).toEqual(['draft.jpg']);
});

test('keeps the photo of a record', async () => {
  await addBirdWithPhoto(install, 'hazel.jpg', 'pixels');
  expect(await listPhotosAfterCleanups()).toEqual(['hazel.jpg']);
});

test('keeps a photo that only a snapshot references', async () => {
  await deleteBirdAfterSnapshot();
  expect(await listPhotosAfterCleanups()).toEqual(['hazel.jpg']);
});

test('keeps a photo that only the undo of a restore references', async () => {
  await addBirdWithPhoto(install, 'hazel.jpg', 'pixels');
  await transferRecords(await createInstall(), install);
  expect(await listPhotosAfterCleanups()).toEqual(['hazel.jpg']);
});

test('keeps a photo that a damaged database may reference', async () => {
  await writePhoto(install, 'hazel.jpg', 'pixels');
  await install.store.execute(recoverDataset, {
    dataset: null,
    photoNames: ['hazel.jpg'],
    regionSettings: {},
  });
  expect(await listPhotosAfterCleanups()).toEqual(['hazel.jpg']);
});

test('keeps a recovered photo that awaits a decision', async () => {
  await writePhoto(install, 'hazel.jpg', 'pixels');
  await install.store.execute(setDeviceState, { key: RECOVERED_PHOTO_STATE, value: 'hazel.jpg' });
  expect(await listPhotosAfterCleanups()).toEqual(['hazel.jpg']);
});

test('deletes nothing while a snapshot is unreadable', async () => {
  await deleteBirdAfterSnapshot();
  const [{ fileName }] = await listSnapshotDetails(install.files);
  truncateSync(join(install.directory, 'snapshots', fileName), 50);
  expect(await listPhotosAfterCleanups()).toEqual(['hazel.jpg']);
});
