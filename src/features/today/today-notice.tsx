import type { PropsWithChildren, ReactNode } from 'react';

import type { DayKey } from '@/store/transaction';
import { Notice } from '@/ui/notice';

import { useBackupNotice } from '../backup/use-backup-notice';
import { useSpreadNotice } from '../calendar/use-spread-notice';
import { useIncubationNotice } from '../chicks/use-incubation-notice';
import { useLayingDropNotice } from '../laying-drop/use-laying-drop-notice';
import { useDoseNotice } from '../vaccinations/use-dose-notice';

/** Shows the one notice with the highest priority: above `children` if it is urgent, else below. */
export function TodayNotice({ children, ...dayKey }: PropsWithChildren<DayKey>): ReactNode {
  // The incubation notice is first because it expires within days. The dose notice never expires.
  const urgentNotice = [useIncubationNotice(), useDoseNotice(), useSpreadNotice(dayKey)].find(
    Boolean,
  );
  const routineNotice = [useLayingDropNotice(dayKey.flockId), useBackupNotice()].find(Boolean);
  return (
    <>
      {urgentNotice && <Notice {...urgentNotice} />}
      {children}
      {!urgentNotice && routineNotice && <Notice {...routineNotice} />}
    </>
  );
}
