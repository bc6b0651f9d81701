import type { Reminder, ReminderTarget } from '@/domain/reminders/reminder';

/** The system prompt can grant a `requestable` permission. Only system settings can grant a `denied` one. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** Schedules reminders as local notifications. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, and resolves to the permission after the keeper has answered. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  listScheduledReminders(): Promise<Reminder[]>;
  /** Replaces any scheduled reminder with the same `id`. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /**
   * Calls `listener` once for each tap on a reminder, including the tap that launched the app.
   * Returns an unsubscribe function.
   */
  subscribeToTaps(listener: (target: ReminderTarget) => void): () => void;
}
