import { sumBy } from '@/domain/collections';
import { createJobStage, type Job } from '@/domain/job';
import type { ReadableFile } from '@/services/files';

import { createProgressTracker, streamFile, type ByteStream } from '../byte-stream';
import { decodeText } from '../decode-text';
import { isZipFile, listZipEntries, type ZipEntry } from '../zip/zip-directory';
import { streamZipEntry } from '../zip/zip-entry';
import { ZipError } from '../zip/zip-error';
import {
  JSON_ENTRY_NAME,
  MAX_JSON_BYTES,
  MAX_UNPACKED_BYTES,
  PHOTO_ENTRY_PREFIX,
  type BackupDocument,
} from './backup-format';
import { parseBackupJson } from './parse-json';
import { listPhotoNames } from './photo-references';
import { createFileRefusal } from './refusals';

/** Matches an absolute path, or a path with a `..` segment. */
const UNSAFE_PATH_PATTERN = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;

interface BackupPhoto extends Pick<ZipEntry, 'name' | 'size' | 'checksum'> {
  content: ByteStream;
}

/** A backup that has passed every check. Its photos are still in the source file. */
export interface Backup extends BackupDocument {
  photos: readonly BackupPhoto[];
}

async function readDocument(stream: ByteStream, size: number, job: Job): Promise<BackupDocument> {
  if (size > MAX_JSON_BYTES) throw createFileRefusal('jsonTooLarge');
  const trackProgress = createProgressTracker(createJobStage(job, 0, 0.2), size);
  return parseBackupJson(await decodeText(trackProgress(stream)), createJobStage(job, 0.2, 1));
}

/** A backup that was unpacked and packed again can have its entries inside one directory. */
function findJsonEntry(entries: readonly ZipEntry[]): ZipEntry {
  const jsonEntry = entries.find(({ name }) => name.split('/').at(-1) === JSON_ENTRY_NAME);
  if (!jsonEntry) throw createFileRefusal('foreign');
  return jsonEntry;
}

async function readZipBackup(file: ReadableFile, job: Job): Promise<Backup> {
  const entries = await listZipEntries(file, createJobStage(job, 0, 0.05));
  if (entries.some(({ name }) => UNSAFE_PATH_PATTERN.test(name))) {
    throw createFileRefusal('unsafePath');
  }
  if (sumBy(entries, (entry) => entry.size) > MAX_UNPACKED_BYTES) {
    throw createFileRefusal('zipTooLarge');
  }
  const jsonEntry = findJsonEntry(entries);
  const jsonStream = streamZipEntry(file, jsonEntry);
  const document = await readDocument(jsonStream, jsonEntry.size, createJobStage(job, 0.05, 0.6));

  const photoPrefix = jsonEntry.name.slice(0, -JSON_ENTRY_NAME.length) + PHOTO_ENTRY_PREFIX;
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const omittedPhotos = new Set(document.omittedPhotos);
  const photos = listPhotoNames(document.dataset)
    .filter((name) => !omittedPhotos.has(name))
    .map((name) => {
      const entry = entriesByName.get(photoPrefix + name);
      if (!entry) throw createFileRefusal('missingPhoto');
      return { ...entry, name, content: streamZipEntry(file, entry) };
    });

  await verifyPhotos(photos, createJobStage(job, 0.6, 1));
  return { ...document, photos };
}

/** Reads each photo to its end, which verifies its checksum. */
async function verifyPhotos(photos: readonly BackupPhoto[], job: Job): Promise<void> {
  const trackProgress = createProgressTracker(
    job,
    sumBy(photos, (photo) => photo.size),
  );
  for (const photo of photos) await trackProgress(photo.content)(() => undefined);
}

/** Checks all of `file` and writes nothing. Throws a `Refusal` that names the first problem. */
export async function readBackup(file: ReadableFile, job: Job): Promise<Backup> {
  if (file.size === 0) throw createFileRefusal('empty');
  if (await isZipFile(file)) {
    return readZipBackup(file, job).catch((error: unknown) => {
      throw error instanceof ZipError ? createFileRefusal(error.reason) : error;
    });
  }
  // JSON that was taken out of its ZIP is still valid; it lacks all of its photos.
  const document = await readDocument(streamFile(file), file.size, job);
  return { ...document, photos: [], omittedPhotos: listPhotoNames(document.dataset) };
}
