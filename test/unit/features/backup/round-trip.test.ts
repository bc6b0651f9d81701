import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';

import type { Dataset } from '@/domain/dataset';
import { addBird } from '@/store/commands/birds';
import { replaceDataset } from '@/store/commands/dataset';
import { addCreditedEgg, logEgg } from '@/store/commands/eggs';

import { generateDataset } from '../../../../dev/sample/generate-dataset';
import {
  addBirdWithPhoto,
  createBackupBytes,
  createInstall,
  readBackupBytes,
  readPhoto,
  transferRecords,
  writePhoto,
} from '../../../support/backup';
import { setClock } from '../../../support/clock';
import { readDataset } from '../../../support/store';

const TODAY = '2026-06-10';

const scenarioArbitrary = fc.record({
  seed: fc.integer({ min: 1, max: 1_000_000 }),
  size: fc.record({
    flockCount: fc.integer({ min: 1, max: 3 }),
    hensPerFlock: fc.integer({ min: 3, max: 6 }),
    yearCount: fc.constant(1),
    creditProbability: fc.constantFrom(0, 0.5, 1),
  }),
  notes: fc.string({ unit: 'binary', maxLength: 2_000 }).map((text) => `"${text}\\`),
  photos: fc.array(fc.uint8Array({ minLength: 1, maxLength: 300 }), { maxLength: 3 }),
});

/** The order of different flocks' entries for one date is not specified. */
function sortDays(dataset: Dataset) {
  const sortByFlock = (days) =>
    [...days].sort((first, second) => first.flockId.localeCompare(second.flockId));
  return {
    ...dataset,
    eggDays: sortByFlock(dataset.eggDays),
    weatherDays: sortByFlock(dataset.weatherDays),
  };
}

test('a restore reproduces every record and photo of the backed-up install', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ seed, size, notes, photos }) => {
    const [source, target] = [await createInstall(), await createInstall()];
    const dataset = generateDataset(size, TODAY, seed);
    const birds = dataset.birds.map((bird, index) => ({
      ...bird,
      notes,
      photoUri: index < photos.length ? `${index}.jpg` : null,
    }));
    await source.store.execute(replaceDataset, { ...dataset, birds });
    for (const [index, photo] of photos.entries()) await writePhoto(source, `${index}.jpg`, photo);

    await transferRecords(source, target);

    expect(sortDays(readDataset(target.store))).toEqual(sortDays({ ...dataset, birds }));
    for (const [index, photo] of photos.entries()) {
      expect(readPhoto(target, `${index}.jpg`)).toBe(Buffer.from(photo).toString('latin1'));
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 10 });
});

test('a backup without photos is JSON with separate lists of days and credits', async () => {
  const source = await createInstall();
  const { flockId, store } = source;
  const { value: bird } = await store.execute(addBird, { flockId, name: 'Hazel' });
  await store.execute(addCreditedEgg, { flockId, date: TODAY, birdId: bird.id });

  const json = JSON.parse(String(await createBackupBytes(source)));

  expect(json.eggDays).toEqual([{ flockId, date: TODAY, total: 1, spreadFrom: null }]);
  expect(json.eggCredits).toEqual([{ flockId, date: TODAY, birdId: bird.id, count: 1 }]);
});

test('a backup with photos is a standard ZIP of the JSON and the photos', async () => {
  const source = await createInstall();
  await addBirdWithPhoto(source, 'hazel.jpg', 'pixels');
  const entries = unzipSync(await createBackupBytes(source));
  expect(Object.keys(entries)).toEqual(['backup.json', 'photos/hazel.jpg']);
  expect(strFromU8(entries['photos/hazel.jpg'])).toBe('pixels');
});

test('a large photo whose bytes include ZIP signatures is restored intact', async () => {
  const [source, target] = [await createInstall(), await createInstall()];
  const content = 'PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 '.repeat(30_000);
  await addBirdWithPhoto(source, 'hazel.jpg', content);
  await transferRecords(source, target);
  expect(readPhoto(target, 'hazel.jpg')).toBe(content);
});

test('a backup restores although a photo file was missing when it was made', async () => {
  const [source, target] = [await createInstall(), await createInstall()];
  await addBirdWithPhoto(source, 'present.jpg', 'pixels');
  await addBirdWithPhoto(source, 'missing.jpg', 'pixels');
  await source.files.deleteFile('photos', 'missing.jpg');
  await transferRecords(source, target);
  expect(readDataset(target.store)).toEqual(readDataset(source.store));
});

test('a backup restores although the store held a dangling reference', async () => {
  const [source, target] = [await createInstall(), await createInstall()];
  const day = { flockId: source.flockId, date: TODAY, total: 3, spreadFrom: null };
  await source.store.execute((transaction) =>
    transaction.putDays('eggDays', [{ ...day, credits: { deletedBird: 1 } }]),
  );
  await transferRecords(source, target);
  expect(target.store.listDays('eggDays')).toEqual([{ ...day, credits: {} }]);
});

test('a backup from a time zone that is a day ahead is accepted', async () => {
  setClock('2026-06-11T08:00');
  const source = await createInstall();
  await source.store.execute(logEgg);
  const bytes = await createBackupBytes(source);
  setClock('2026-06-10T15:00');
  expect((await readBackupBytes(bytes)).dataset.eggDays[0].date).toBe('2026-06-11');
});

test('a backup that was unpacked and packed again inside a directory is accepted', async () => {
  const source = await createInstall();
  await addBirdWithPhoto(source, 'hazel.jpg', 'pixels');
  const entries = unzipSync(await createBackupBytes(source));
  const repacked = zipSync({ 'flock-backup': { ...entries, '.DS_Store': new Uint8Array(4) } });
  expect((await readBackupBytes(repacked)).photos).toMatchObject([{ name: 'hazel.jpg', size: 6 }]);
});

test('JSON taken out of its ZIP is accepted and reports its photos as omitted', async () => {
  const source = await createInstall();
  await addBirdWithPhoto(source, 'hazel.jpg', 'pixels');
  const json = unzipSync(await createBackupBytes(source))['backup.json'];
  expect((await readBackupBytes(json)).omittedPhotos).toEqual(['hazel.jpg']);
});
