import { isDoseDue } from '@/domain/doses';
import type { NoticeProps } from '@/ui/notice';
import { useToday } from '@/ui/use-today';

import { useCreateDoseNotice } from './use-create-dose-notice';
import { usePendingDoses } from './use-pending-doses';

/** Returns the notice for the earliest dose that is due or overdue, or null if there is none. */
export function useDoseNotice(): NoticeProps | null {
  const today = useToday();
  const createDoseNotice = useCreateDoseNotice();
  const [dose] = usePendingDoses();
  return dose && isDoseDue(dose, today) ? createDoseNotice(dose) : null;
}
