import { readFileSync } from 'node:fs';

import { countEggs } from '@/domain/eggs';
import { createJob, JobCancelledError } from '@/domain/job';
import {
  createBackup,
  listSnapshotDetails,
  readBackup,
  restoreBackup,
} from '@/features/backup/operations';
import { addBird } from '@/store/commands/birds';
import { replaceDataset } from '@/store/commands/dataset';
import { addCreditedEgg, logEgg } from '@/store/commands/eggs';
import { setPremium } from '@/store/commands/settings';
import { PREMIUM_STATE } from '@/store/device-state';

import { DATASET_SIZES, generateDataset } from '../../../../dev/sample/generate-dataset';
import { createNodeFileService } from '../../../../scripts/node-files';
import { expectAtomicChange } from '../../../support/atomicity';
import {
  addBirdWithPhoto,
  createInstall,
  createJobCancelledAt,
  createObservedJob,
  readBackupBytes,
  readPhoto,
  transferRecords,
  undoLastRestore,
  type Install,
} from '../../../support/backup';
import { createTemporaryDirectory, readDataset } from '../../../support/store';

let source: Install;
let target: Install;

beforeEach(async () => {
  source = await createInstall();
  target = await createInstall();
});

function readFixture() {
  return readBackupBytes(readFileSync('test/fixtures/backup/version-1.zip'));
}

test('a failure at any SQL statement leaves all of the old records or all of the new', async () => {
  const backup = await readFixture();
  await expectAtomicChange({
    async seedStore(store, flockId) {
      await store.execute(addBird, { flockId, name: 'Pepper' });
      await store.execute(logEgg);
    },
    applyChange: (store) =>
      restoreBackup(
        { store, files: createNodeFileService(createTemporaryDirectory()) },
        backup,
        createJob(),
      ),
  });
});

test('cancelling at any step leaves the records and photos unchanged', async () => {
  const backup = await readFixture();
  await addBirdWithPhoto(target, 'old.jpg', 'old');
  const expectedDataset = readDataset(target.store);
  let stepIndex = 0;
  const restoreUntilCancelled = () =>
    restoreBackup(target, backup, createJobCancelledAt(stepIndex++)).catch((error) => error);

  while ((await restoreUntilCancelled()) instanceof JobCancelledError) {
    expect(readDataset(target.store)).toEqual(expectedDataset);
    expect(await target.files.listFileNames('photos')).toEqual(['old.jpg']);
  }
  expect(stepIndex).toBeGreaterThan(3);
});

test('a restore changes nothing if its snapshot cannot be written', async () => {
  await target.store.execute(logEgg);
  jest.spyOn(target.files, 'createFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(transferRecords(source, target)).rejects.toThrow('ENOSPC');
  expect(countEggs(target.store.listDays('eggDays'))).toBe(1);
});

test.each([true, false])('a restore leaves premium at %s', async (isPremium) => {
  await source.store.execute(setPremium, !isPremium);
  await target.store.execute(setPremium, isPremium);
  await transferRecords(source, target);
  expect(target.store.getDeviceState(PREMIUM_STATE)).toBe(isPremium);
});

test('the bird limit does not apply to a restore', async () => {
  await source.store.execute(setPremium, true);
  for (const name of 'ABCDEFG')
    await source.store.execute(addBird, { flockId: source.flockId, name });
  await transferRecords(source, target);
  expect(target.store.listRecords('birds')).toHaveLength(7);
});

test('restoring twice stores each photo once', async () => {
  await addBirdWithPhoto(source, 'hazel.jpg', 'pixels');
  await transferRecords(source, target);
  await transferRecords(source, target);
  expect(await target.files.listFileNames('photos')).toEqual(['hazel.jpg']);
});

describe('when a different photo has the same name', () => {
  beforeEach(async () => {
    await addBirdWithPhoto(source, 'hazel.jpg', 'new');
    await addBirdWithPhoto(target, 'hazel.jpg', 'old');
    await transferRecords(source, target);
  });

  test('the restored bird shows the restored photo', () => {
    expect(readPhoto(target, target.store.listRecords('birds')[0].photoUri)).toBe('new');
  });

  test('an undo shows the original photo', async () => {
    await undoLastRestore(target);
    expect(readPhoto(target, target.store.listRecords('birds')[0].photoUri)).toBe('old');
  });
});

test('an undo returns to the replaced records', async () => {
  await target.store.execute(replaceDataset, generateDataset(DATASET_SIZES.usual, '2026-06-10', 1));
  const expectedDataset = readDataset(target.store);
  await transferRecords(source, target);
  await undoLastRestore(target);
  expect(readDataset(target.store)).toEqual(expectedDataset);
});

test('an undo keeps the eggs logged since the restore in a snapshot', async () => {
  await transferRecords(source, target);
  await target.store.execute(logEgg);
  await undoLastRestore(target);
  const [newestSnapshot] = await listSnapshotDetails(target.files);
  expect(newestSnapshot.manifest.eggCount).toBe(1);
});

test('an undo recovers every egg logged while the restore ran', async () => {
  const eggCount = 30;
  const job = createObservedJob(
    (stepIndex) => stepIndex < eggCount && target.store.execute(logEgg),
  );
  await transferRecords(source, target, job);
  await undoLastRestore(target);
  expect(countEggs(target.store.listDays('eggDays'))).toBe(eggCount);
});

test('a backup is consistent although eggs are credited while it is written', async () => {
  const { flockId, store, files } = source;
  const { id: birdId } = await addBirdWithPhoto(source, 'hazel.jpg', 'pixels');
  const job = createObservedJob(() =>
    store.execute(addCreditedEgg, { flockId, date: '2026-06-10', birdId }),
  );
  const { fileName } = await createBackup(source, job);
  const { dataset } = await readBackup(await files.openFile('exports', fileName), createJob());
  expect(dataset.eggDays[0].credits[birdId]).toBe(dataset.eggDays[0].total);
});

test('a backup that is cancelled while it is written leaves no file', async () => {
  await addBirdWithPhoto(source, 'hazel.jpg', 'pixels');
  const createFile = jest.spyOn(source.files, 'createFile');
  const job = createObservedJob(() => {
    if (createFile.mock.calls.length > 0) throw new JobCancelledError();
  });
  await expect(createBackup(source, job)).rejects.toThrow(JobCancelledError);
  expect(await source.files.listFileNames('exports')).toEqual([]);
});
