import type { NoticeProps } from '@/ui/notice';
// TODO: implement.
export function useDoseNotice(): NoticeProps | null {
  return null;
}
