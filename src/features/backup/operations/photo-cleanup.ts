import { listPhotoNames } from '@/formats/backup/photo-references';
import { PRESERVED_PHOTOS_STATE, UNREFERENCED_PHOTOS_STATE } from '@/store/commands/backup';
import { setDeviceState } from '@/store/commands/settings';
import { RECOVERED_PHOTO_STATE } from '@/store/photo-recovery';

import type { BackupContext } from './backup-context';
import { listSnapshotDetails } from './snapshot-files';

/**
 * Deletes the photo files that no record or snapshot references. An open form or an Undo toast can
 * still need such a file, but neither outlives the process. So a file is first marked with
 * `launchId`, and deleted only if it is still unreferenced in a later launch.
 */
export async function deleteUnreferencedPhotos(
  { store, files }: BackupContext,
  launchId: string,
): Promise<void> {
  const snapshots = await listSnapshotDetails(files);
  if (snapshots.some(({ manifest }) => manifest === null)) return;

  const photoNames = await files.listFileNames('photos');
  const referencedNames = new Set([
    ...snapshots.flatMap(({ manifest }) => manifest?.photoNames ?? []),
    ...store.getDeviceState(PRESERVED_PHOTOS_STATE),
    store.getDeviceState(RECOVERED_PHOTO_STATE),
    ...listPhotoNames({
      birds: store.listRecords('birds'),
      healthEvents: store.listRecords('healthEvents'),
      chickPhotos: store.listRecords('chickPhotos'),
    }),
  ]);

  const previousMarks = store.getDeviceState(UNREFERENCED_PHOTOS_STATE);
  const marks: Record<string, string> = {};
  for (const name of photoNames.filter((photoName) => !referencedNames.has(photoName))) {
    const markedLaunchId = previousMarks[name] ?? launchId;
    if (markedLaunchId === launchId) marks[name] = launchId;
    else await files.deleteFile('photos', name);
  }
  await store.execute(setDeviceState, { key: UNREFERENCED_PHOTOS_STATE, value: marks });
}
