import { sumBy } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset';
import type { Job } from '@/domain/job';
import { createProgressTracker, streamFile, writeStream } from '@/formats/byte-stream';
import { renamePhotos } from '@/formats/backup/photo-references';
import type { Backup } from '@/formats/backup/read-backup';
import { computeChecksum } from '@/formats/zip/checksum';
import type { FileService } from '@/services/files';
import { createId } from '@/store/create-id';

/**
 * Adds the backup's photos to the photo directory, then calls `commit` with the dataset that
 * references them. No existing file is overwritten: a different photo with the same name gets a new
 * name. If any step fails or is cancelled, the added files are deleted.
 */
export async function restoreWithPhotos(
  files: FileService,
  backup: Backup,
  job: Job,
  commit: (dataset: Dataset) => Promise<void>,
): Promise<void> {
  const trackProgress = createProgressTracker(
    job,
    sumBy(backup.photos, (photo) => photo.size),
  );
  const addedNames = new Map<string, string>();
  try {
    for (const { name, size, checksum, content } of backup.photos) {
      const existingFile = await files.openFile('photos', name);
      const isIdentical =
        existingFile?.size === size &&
        (await computeChecksum(trackProgress(streamFile(existingFile)))) === checksum;
      if (isIdentical) continue;
      const addedName = existingFile ? `${createId()}.jpg` : name;
      await writeStream(trackProgress(content), await files.createFile('photos', addedName));
      addedNames.set(name, addedName);
    }
    await commit(renamePhotos(backup.dataset, addedNames));
  } catch (error) {
    await Promise.allSettled(
      [...addedNames.values()].map((name) => files.deleteFile('photos', name)),
    );
    throw error;
  }
}

/** Counts the photos that the backup references and that neither it nor this device has. */
export async function countMissingPhotos(files: FileService, backup: Backup): Promise<number> {
  const existingNames = new Set(await files.listFileNames('photos'));
  return backup.omittedPhotos.filter((name) => !existingNames.has(name)).length;
}
