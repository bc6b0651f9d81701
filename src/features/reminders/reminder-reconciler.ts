import type { Reminder } from '@/domain/reminders/reminder';
import type { NotificationService } from '@/services/notifications';

/**
 * Returns a function that makes the scheduled reminders equal to `reminders`. Calls must not overlap.
 * The first call schedules every reminder again, because Android still lists the notifications
 * whose alarms it dropped when the app was force-stopped.
 */
export function createReminderReconciler(
  notifications: NotificationService,
): (reminders: readonly Reminder[]) => Promise<void> {
  const submittedJsonById = new Map<string, string>();

  return async function reconcileReminders(reminders) {
    const scheduledReminders = await notifications.listScheduledReminders();
    const scheduledIds = new Set(scheduledReminders.map(({ id }) => id));
    const expectedIds = new Set(reminders.map(({ id }) => id));

    // Cancelling first keeps the count within the iOS limit.
    for (const id of scheduledIds) {
      if (!expectedIds.has(id)) await notifications.cancelReminder(id);
    }
    for (const reminder of reminders) {
      const json = JSON.stringify(reminder);
      if (scheduledIds.has(reminder.id) && submittedJsonById.get(reminder.id) === json) continue;
      await notifications.scheduleReminder(reminder);
      submittedJsonById.set(reminder.id, json);
    }
  };
}
