import type { NotificationService } from '@/services/notifications';

/** Browsers have no API that schedules a local notification. */
export function createNotificationService(): NotificationService | undefined {
  return undefined;
}
