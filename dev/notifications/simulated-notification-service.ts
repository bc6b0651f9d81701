import type { Reminder, ReminderTarget } from '@/domain/reminders/reminder';
import type { NotificationPermission, NotificationService } from '@/services/notifications';

const PERMISSION_STORAGE_KEY = 'simulatedNotificationPermission';

const remindersById = new Map<string, Reminder>();
const tapListeners = new Set<(target: ReminderTarget) => void>();

function getSimulatedPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_STORAGE_KEY) ?? 'requestable') as NotificationPermission;
}

/** Like a system permission, the value survives a reload. */
export function setSimulatedPermission(permission: NotificationPermission): void {
  localStorage.setItem(PERMISSION_STORAGE_KEY, permission);
  // The keeper changes a real permission in another app, so a return to the foreground follows.
  document.dispatchEvent(new Event('visibilitychange'));
}

export function simulateTap({ target }: Reminder): void {
  tapListeners.forEach((listener) => listener(target));
}

/** Holds reminders in memory and delivers none. The dev entry uses it in the browser only. */
export const simulatedNotificationService: NotificationService = {
  getPermission: async () => getSimulatedPermission(),

  async requestPermission() {
    if (getSimulatedPermission() === 'requestable') setSimulatedPermission('granted');
    return getSimulatedPermission();
  },

  openSystemSettings: async () => setSimulatedPermission('granted'),
  listScheduledReminders: async () => [...remindersById.values()],

  async scheduleReminder(reminder) {
    remindersById.set(reminder.id, reminder);
  },

  async cancelReminder(id) {
    remindersById.delete(id);
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
