import type { NotificationService } from '@/services/notifications';
// TODO: implement.
export const simulatedNotificationService: NotificationService = {};
