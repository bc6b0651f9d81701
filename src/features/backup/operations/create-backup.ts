import { getToday } from '@/domain/dates';
import { createJobStage, type Job } from '@/domain/job';
import { writeStream } from '@/formats/byte-stream';
import { listPhotoNames } from '@/formats/backup/photo-references';
import { encodeBackup } from '@/formats/backup/write-backup';
import type { ReadableFile } from '@/services/files';
import { readDatasetInSteps } from '@/store/read-dataset';

import type { BackupContext } from './backup-context';

interface CreatedBackup {
  /** The name of the file in the `exports` directory. */
  fileName: string;
  mimeType: string;
  missingPhotoCount: number;
}

/** Writes every record and photo to one file. A photo that is missing on disk is listed as omitted. */
export async function createBackup(
  { store, files }: BackupContext,
  job: Job,
): Promise<CreatedBackup> {
  const dataset = await readDatasetInSteps(store, createJobStage(job, 0, 0.1));
  const photos: ReadableFile[] = [];
  const omittedPhotos: string[] = [];
  for (const photoName of listPhotoNames(dataset)) {
    const photo = await files.openFile('photos', photoName);
    if (photo) photos.push(photo);
    else omittedPhotos.push(photoName);
    await job.reportProgress(0.1);
  }

  const document = { createdAt: new Date().toISOString(), omittedPhotos, dataset };
  const { fileType, content } = encodeBackup(document, photos, createJobStage(job, 0.1, 1));
  const fileName = `flock-backup-${getToday()}.${fileType}`;
  await writeStream(content, await files.createFile('exports', fileName));
  return { fileName, mimeType: `application/${fileType}`, missingPhotoCount: omittedPhotos.length };
}
