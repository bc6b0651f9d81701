import { strToU8 } from 'fflate';

import type { Dataset } from '@/domain/dataset';
import { countEggs } from '@/domain/eggs';
import { createJob, type Job } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import type { ReadableFile } from '@/services/files';

import type { ByteStream } from '../byte-stream';
import { decodeText } from '../decode-text';
import { streamZip } from '../zip/write-zip';
import { listZipEntries } from '../zip/zip-directory';
import { streamZipEntry } from '../zip/zip-entry';
import { ZipError } from '../zip/zip-error';
import { JSON_ENTRY_NAME } from './backup-format';
import { listPhotoNames } from './photo-references';
import { streamBackupJson } from './write-json';

const MANIFEST_ENTRY_NAME = 'manifest.json';

/** What the snapshot list and the photo cleanup need, readable without parsing the records. */
export interface SnapshotManifest {
  createdAt: string;
  birdCount: number;
  eggCount: number;
  photoNames: string[];
}

/** A snapshot is a ZIP backup plus a manifest. Its photos stay in the photo directory. */
export function streamSnapshot(dataset: Dataset, job: Job): ByteStream {
  const manifest: SnapshotManifest = {
    createdAt: new Date().toISOString(),
    birdCount: dataset.birds.length,
    eggCount: countEggs(dataset.eggDays),
    photoNames: listPhotoNames(dataset),
  };
  const document = { createdAt: manifest.createdAt, omittedPhotos: manifest.photoNames, dataset };
  return streamZip([
    {
      name: MANIFEST_ENTRY_NAME,
      content: async (onChunk) => onChunk(strToU8(JSON.stringify(manifest))),
      isCompressed: false,
    },
    { name: JSON_ENTRY_NAME, content: streamBackupJson(document, job), isCompressed: true },
  ]);
}

/** Resolves to null if `file` is damaged. */
export async function readSnapshotManifest(file: ReadableFile): Promise<SnapshotManifest | null> {
  try {
    const entries = await listZipEntries(file, createJob());
    const entry = entries.find(({ name }) => name === MANIFEST_ENTRY_NAME);
    return entry ? JSON.parse(await decodeText(streamZipEntry(file, entry))) : null;
  } catch (error) {
    if (error instanceof ZipError || error instanceof Refusal) return null;
    throw error;
  }
}
