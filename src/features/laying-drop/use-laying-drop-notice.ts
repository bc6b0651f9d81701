import type { NoticeProps } from '@/ui/notice';
// TODO: implement.
export function useLayingDropNotice(_flockId: string): NoticeProps | null {
  return null;
}
