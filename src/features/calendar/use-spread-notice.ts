import type { DayKey } from '@/store/transaction';
import type { NoticeProps } from '@/ui/notice';
// TODO: implement.
export function useSpreadNotice(_dayKey: DayKey): NoticeProps | null {
  return null;
}
