import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { RECORD_TABLES } from '@/domain/dataset';
import { createJob } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import { readBackup } from '@/formats/backup/read-backup';

import { readBackupBytes } from '../../support/backup';

// These fixtures are frozen: every later version of the app must restore them unchanged.
const JSON_TEXT = readFileSync('test/fixtures/backup/version-1.json', 'utf8');
const ZIP_BYTES = readFileSync('test/fixtures/backup/version-1.zip');

const DIRECTORY_SIGNATURE = 'PK\x01\x02';

function editJson(edit: (json) => unknown) {
  const json = JSON.parse(JSON_TEXT);
  edit(json);
  return JSON.stringify(json);
}

function editZipBytes(edit: (bytes: Buffer) => unknown) {
  const bytes = Buffer.from(ZIP_BYTES);
  edit(bytes);
  return bytes;
}

describe('a version 1 backup', () => {
  test.each([...RECORD_TABLES, 'weatherDays', 'settings'])(
    'keeps every field of %s',
    async (key) => {
      const { dataset } = await readBackupBytes(ZIP_BYTES);
      expect(dataset[key]).toMatchObject(JSON.parse(JSON_TEXT)[key] ?? []);
    },
  );

  test('joins credits to their days', async () => {
    const { dataset } = await readBackupBytes(ZIP_BYTES);
    expect(dataset.eggDays.map(({ date, total, credits }) => [date, total, credits])).toEqual([
      ['2026-06-07', 0, {}],
      ['2026-06-08', 2, { hazel: 1, zoe: 1 }],
      ['2026-06-09', 3, { hazel: 2 }],
    ]);
  });

  test('lists its photos', async () => {
    const { photos } = await readBackupBytes(ZIP_BYTES);
    expect(photos.map((photo) => photo.name)).toEqual(['hazel.jpg', 'chicks.jpg']);
  });

  test('is accepted with a byte order mark', async () => {
    const { dataset } = await readBackupBytes(`\uFEFF${JSON_TEXT}`);
    expect(dataset.birds[1].name).toBe('Zoë');
  });
});

const { 'photos/hazel.jpg': photoBytes, ...entriesWithoutPhoto } = unzipSync(ZIP_BYTES);

test.each([
  ['an empty file', '', 'This file is empty'],
  ['a spreadsheet', 'Date,Eggs\n2026-06-09,3', 'isn’t a Flock Tracker backup'],
  ['JSON of another app', '{"version":1,"birds":[]}', 'isn’t a Flock Tracker backup'],
  ['JSON null', 'null', 'isn’t a Flock Tracker backup'],
  ['a ZIP of another app', zipSync({ 'notes.txt': strToU8('text') }), 'isn’t a Flock Tracker'],
  ['Latin-1 text', Buffer.from(JSON_TEXT, 'latin1'), 'UTF-8'],
  ['truncated JSON', JSON_TEXT.slice(0, -20), 'cut short'],
  ['a truncated ZIP', ZIP_BYTES.subarray(0, -10), 'cut short'],
  ['a ZIP that lacks a photo', zipSync(entriesWithoutPhoto), 'a photo that its records use'],
  [
    'a ZIP entry outside the photo directory',
    zipSync({ ...unzipSync(ZIP_BYTES), 'photos/../flock.db': photoBytes }),
    'outside its photo folder',
  ],
  [
    'a photo with a wrong checksum',
    editZipBytes((bytes) => bytes[bytes.indexOf('JFIF')]++),
    'Part of this backup is damaged',
  ],
  [
    'an encrypted ZIP',
    editZipBytes((bytes) => (bytes[bytes.indexOf(DIRECTORY_SIGNATURE) + 8] |= 1)),
    'password',
  ],
  [
    'a ZIP above 2 GB unpacked',
    editZipBytes((bytes) =>
      bytes.writeUInt32LE(2 ** 31, bytes.lastIndexOf(DIRECTORY_SIGNATURE) + 24),
    ),
    'up to 2 GB',
  ],
  [
    'a ZIP entry larger than its declared size',
    editZipBytes((bytes) => bytes.writeUInt32LE(10, bytes.indexOf(DIRECTORY_SIGNATURE) + 24)),
    'Part of this backup is damaged',
  ],
])('refuses %s', async (_name, content, expectedMessage) => {
  await expect(readBackupBytes(content)).rejects.toThrow(expectedMessage);
});

test.each([
  ['a newer version', (json) => (json.version = 2), 'newer version'],
  ['a missing list', (json) => delete json.feedBags, '(feedBags). This list is missing'],
  ['missing settings', (json) => delete json.settings, '(settings). It is missing'],
  ['an impossible creation time', (json) => (json.createdAt = '2026-13-01T00:00:00Z'), 'createdAt'],
  ['a blank name', (json) => (json.birds[1].name = ' '), '(birds, entry 2, name)'],
  ['a total above the limit', (json) => (json.eggDays[0].total = 10_000), 'at most 9,999'],
  ['a date before 1990', (json) => (json.eggDays[0].date = '1989-12-31'), 'from 1990'],
  ['a photo path', (json) => (json.birds[0].photoUri = '../a.jpg'), 'photo folder'],
  ['a duplicate id', (json) => (json.birds[1].id = 'hazel'), 'appears twice'],
  ['a duplicate day', (json) => json.eggDays.push(json.eggDays[0]), 'appears twice'],
  ['a duplicate credit', (json) => json.eggCredits.push(json.eggCredits[0]), 'appears twice'],
  ['credits above the total', (json) => (json.eggCredits[0].count = 2), 'More eggs are credited'],
  ['a credit of 0', (json) => (json.eggCredits[0].count = 0), '1 or more'],
  ['a credit without a day', (json) => json.eggDays.pop(), 'a day that isn’t in the file'],
  ['a credit to an unknown bird', (json) => (json.eggCredits[0].birdId = 'x'), 'a bird that isn’t'],
  [
    'an unknown flock',
    (json) => (json.feedBags[0].flockId = 'x'),
    '(feedBags). It refers to flocks',
  ],
  ['an unknown treated bird', (json) => json.healthEvents[0].birdIds.push('x'), 'refers to birds'],
  ['an unknown active flock', (json) => (json.settings.activeFlockId = 'x'), '(settings)'],
])('refuses JSON with %s', async (_name, edit, expectedMessage) => {
  await expect(readBackupBytes(editJson(edit))).rejects.toThrow(expectedMessage);
});

test('refuses JSON above 100 MB after reading only its first bytes', async () => {
  const readBytes = jest.fn(async () => strToU8('{"'));
  const file = { name: 'large.json', size: 100 * 1024 ** 2 + 1, readBytes };
  await expect(readBackup(file, createJob())).rejects.toThrow('up to 100 MB');
  expect(readBytes.mock.calls).toEqual([[0, 4]]);
});

test('a corrupted byte in a ZIP is refused or leaves the records unchanged', async () => {
  const { dataset: expectedDataset } = await readBackupBytes(ZIP_BYTES);
  for (let offset = 0; offset < ZIP_BYTES.length; offset += 7) {
    const bytes = editZipBytes((copy) => (copy[offset] ^= 0xff));
    const result = await readBackupBytes(bytes).catch((error) => error);
    if (!(result instanceof Refusal)) expect(result).toMatchObject({ dataset: expectedDataset });
  }
});
