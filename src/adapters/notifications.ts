import type { NotificationService } from '@/services/notifications';
// TODO: implement.
export function createNotificationService(): NotificationService | undefined {
  return undefined;
}
