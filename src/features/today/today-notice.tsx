import type { ReactNode } from 'react';

import type { DayKey } from '@/store/transaction';
import { Notice } from '@/ui/notice';

import { useBackupNotice } from '../backup/use-backup-notice';
import { useSpreadNotice } from '../calendar/use-spread-notice';
import { useIncubationNotice } from '../chicks/use-incubation-notice';
import { useLayingDropNotice } from '../laying-drop/use-laying-drop-notice';
import { useDoseNotice } from '../vaccinations/use-dose-notice';

/** Shows the one notice with the highest priority. */
export function TodayNotice(dayKey: DayKey): ReactNode {
  const candidates = [
    useDoseNotice(),
    useIncubationNotice(),
    useSpreadNotice(dayKey),
    useLayingDropNotice(dayKey.flockId),
    useBackupNotice(),
  ];
  const notice = candidates.find((candidate) => candidate !== null);
  return notice ? <Notice {...notice} /> : null;
}
