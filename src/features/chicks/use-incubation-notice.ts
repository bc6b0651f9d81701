import type { NoticeProps } from '@/ui/notice';
// TODO: implement.
export function useIncubationNotice(): NoticeProps | null {
  return null;
}
