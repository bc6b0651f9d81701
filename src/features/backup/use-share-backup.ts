import { Platform } from 'react-native';

import { getToday } from '@/domain/dates';
import type { Job } from '@/domain/job';
import { useServices } from '@/services/services';
import { updateBackupState } from '@/store/commands/backup';
import { useStore } from '@/store/hooks';
import { useConfirmation } from '@/ui/confirmation/confirmation-provider';
import { formatCount } from '@/ui/format';

import { useRunCommand } from '../common/use-run-command';
import { createBackup } from './operations';

const SAVED_CONFIRMATION = {
  title: 'Did you save the backup?',
  message: 'It only protects your records once it is kept somewhere outside this app.',
  confirmLabel: 'Yes, it’s saved',
  cancelLabel: 'Not yet',
};

/** Returns a function that writes a backup, offers it for sharing, and records the date. */
export function useShareBackup(): (job: Job) => Promise<void> {
  const store = useStore();
  const { files } = useServices();
  const runCommand = useRunCommand();
  const requestConfirmation = useConfirmation();

  return async (job) => {
    const { fileName, mimeType, missingPhotoCount } = await createBackup({ store, files }, job);
    const outcome = await files.shareFiles([fileName], mimeType);
    // On Android, `cancelled` does not prove that the file was not saved.
    const isSaved =
      outcome === 'shared' ||
      (Platform.OS === 'android' && (await requestConfirmation(SAVED_CONFIRMATION)));
    if (!isSaved) return;

    const today = getToday();
    await runCommand(
      updateBackupState,
      { lastBackupDate: today, noticeResetDate: today },
      missingPhotoCount > 0
        ? `Backup made, without ${formatCount(missingPhotoCount, 'photo')} no longer on this device`
        : 'Backup made',
    );
  };
}
