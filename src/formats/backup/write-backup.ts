import { sumBy } from '@/domain/collections';
import { createJobStage, type Job } from '@/domain/job';
import type { ReadableFile } from '@/services/files';

import { createProgressTracker, streamFile, type ByteStream } from '../byte-stream';
import { streamZip } from '../zip/write-zip';
import {
  JSON_ENTRY_NAME,
  MAX_JSON_BYTES,
  MAX_UNPACKED_BYTES,
  PHOTO_ENTRY_PREFIX,
  type BackupDocument,
} from './backup-format';
import { createFileRefusal } from './refusals';
import { streamBackupJson } from './write-json';

interface EncodedBackup {
  fileType: 'json' | 'zip';
  content: ByteStream;
}

/** Encodes `document` as JSON, or as a ZIP of that JSON and `photos` if there are any. */
export function encodeBackup(
  document: BackupDocument,
  photos: readonly ReadableFile[],
  job: Job,
): EncodedBackup {
  if (photos.length === 0) return { fileType: 'json', content: streamBackupJson(document, job) };

  // The size of the JSON is not known yet, so its maximum is reserved.
  const photoBytes = sumBy(photos, (photo) => photo.size);
  if (photoBytes + MAX_JSON_BYTES > MAX_UNPACKED_BYTES) throw createFileRefusal('zipTooLarge');

  const trackProgress = createProgressTracker(createJobStage(job, 0.3, 1), photoBytes);
  const content = streamZip([
    {
      name: JSON_ENTRY_NAME,
      content: streamBackupJson(document, createJobStage(job, 0, 0.3)),
      isCompressed: true,
    },
    ...photos.map((photo) => ({
      name: PHOTO_ENTRY_PREFIX + photo.name,
      content: trackProgress(streamFile(photo)),
      isCompressed: false,
    })),
  ]);
  return { fileType: 'zip', content };
}
