import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';

import { BACKUP_STATE, updateBackupState } from '@/store/commands/backup';
import { useDeviceState, useStore } from '@/store/hooks';
import { formatDate } from '@/ui/format';
import type { NoticeProps } from '@/ui/notice';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { isBackupDue } from './backup-due';

export function useBackupNotice(): NoticeProps | null {
  const store = useStore();
  const today = useToday();
  const openScreen = useOpenScreen();
  const { lastBackupDate, noticeResetDate } = useDeviceState(BACKUP_STATE);
  // Evaluated once a day or launch, not on each change, so that an egg tap does no work here.
  const isDue = useMemo(
    () => isBackupDue(store, noticeResetDate, today),
    [store, noticeResetDate, today],
  );
  if (!isDue) return null;

  return {
    icon: ShieldCheck,
    title: 'Time for a backup?',
    message: lastBackupDate
      ? `You’ve added records since your last one, on ${formatDate(lastBackupDate)}.`
      : 'A backup keeps your records safe if this device is lost.',
    actions: [
      {
        label: 'Not now',
        onPress: () => store.execute(updateBackupState, { noticeResetDate: today }),
      },
      { label: 'Go to backup', onPress: () => openScreen('/settings', '(settings)') },
    ],
  };
}
