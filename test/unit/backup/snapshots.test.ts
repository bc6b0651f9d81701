import { truncateSync, utimesSync } from 'node:fs';
import { join } from 'node:path';

import { listDates } from '@/domain/dates';
import { createJob } from '@/domain/job';
import {
  getSnapshotFileName,
  listExpiredSnapshots,
  parseSnapshotFileNames,
} from '@/domain/snapshots';
import {
  createBackup,
  listSnapshotDetails,
  readSnapshot,
  runDailyMaintenance,
} from '@/features/backup/operations';
import { deleteUnreferencedPhotos } from '@/features/backup/operations/photo-cleanup';
import { deleteBird } from '@/store/commands/birds';
import { recoverDataset } from '@/store/commands/dataset';
import { logEgg } from '@/store/commands/eggs';
import { setDeviceState } from '@/store/commands/settings';
import { RECOVERED_PHOTO_STATE } from '@/store/photo-recovery';

import {
  addBirdWithPhoto,
  createInstall,
  transferRecords,
  writePhoto,
  type Install,
} from '../../support/backup';
import { readDataset } from '../../support/store';

let install: Install;

beforeEach(async () => {
  install = await createInstall();
});

function createSnapshots(dates: string[], kind = 'automatic') {
  return parseSnapshotFileNames(dates.map((date) => getSnapshotFileName(date, 'id', kind)));
}

describe('retention', () => {
  test('daily use retains the last 7 days and the 4 Mondays before them', () => {
    let dates: string[] = [];
    for (const today of listDates({ start: '2026-01-01', end: '2026-06-10' })) {
      const snapshots = createSnapshots([...dates, today]);
      const expiredSnapshots = listExpiredSnapshots(snapshots, today);
      dates = snapshots
        .filter((snapshot) => !expiredSnapshots.includes(snapshot))
        .map(({ date }) => date);
    }
    expect(dates.reverse()).toEqual([
      '2026-05-11',
      '2026-05-18',
      '2026-05-25',
      '2026-06-01',
      ...listDates({ start: '2026-06-04', end: '2026-06-10' }),
    ]);
  });

  test('automatic snapshots do not expire while the app is unused', () => {
    const snapshots = createSnapshots(['2024-01-01', '2024-01-02', '2026-06-10']);
    expect(listExpiredSnapshots(snapshots, '2026-06-10')).toEqual([]);
  });

  test('a snapshot from before a restore expires after 30 days', () => {
    const snapshots = [
      ...createSnapshots(listDates({ start: '2026-06-04', end: '2026-06-10' })),
      ...createSnapshots(['2026-05-10', '2026-05-11'], 'beforeRestore'),
    ];
    expect(listExpiredSnapshots(snapshots, '2026-06-10')).toMatchObject([{ date: '2026-05-10' }]);
  });

  test('a snapshot from before a restore survives a clock that jumps years ahead', () => {
    const snapshots = [
      ...createSnapshots(['2031-01-01']),
      ...createSnapshots(['2026-06-10'], 'beforeRestore'),
      ...createSnapshots(listDates({ start: '2026-06-04', end: '2026-06-10' })),
    ];
    expect(listExpiredSnapshots(snapshots, '2031-01-01')).toEqual([]);
  });

  test('snapshots from a clock that was ahead do not displace the daily ones', () => {
    const snapshots = createSnapshots([
      ...listDates({ start: '2031-01-01', end: '2031-01-07' }),
      ...listDates({ start: '2026-06-04', end: '2026-06-10' }),
    ]);
    expect(listExpiredSnapshots(snapshots, '2026-06-10')).toEqual([]);
  });
});

describe('daily maintenance', () => {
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
});

describe('photo cleanup', () => {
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
});
