import type { NoticeProps } from '@/ui/notice';
// TODO: implement.
export function useBackupNotice(): NoticeProps | null {
  return null;
}
