import { getToday } from '@/domain/dates';
import { listReminders } from '@/domain/reminders/list-reminders';
import type { NotificationService } from '@/services/notifications';
import {
  recordPromptResult,
  REMINDER_STATE,
  updateReminderState,
} from '@/store/commands/reminders';
import type { FlockStore } from '@/store/open-store';

import { readReminderSources } from './read-reminder-sources';
import { createReminderReconciler } from './reminder-reconciler';

/** Each method resolves when the runs queued so far have finished. A failure sets `hasSyncFailed`. */
interface ReminderSync {
  syncReminders(): Promise<void>;
  /** Queues a run only if the permission, the date or a source of reminders has changed. */
  syncChangedReminders(): Promise<void>;
}

/** Keeps the scheduled notifications equal to the reminders derived from `store`, one run at a time. */
export function createReminderSync(
  store: FlockStore,
  notifications: NotificationService,
): ReminderSync {
  const reconcileReminders = createReminderReconciler(notifications);
  let queue = Promise.resolve();
  let isRunQueued = false;
  let lastInputs: unknown[] = [];

  function readInputs(): unknown[] {
    const { permission } = store.getDeviceState(REMINDER_STATE);
    return [permission, getToday(), ...Object.values(readReminderSources(store))];
  }

  // State changes apply in memory at once. Awaiting the save would stall the queue on a full disk.
  async function refreshPermission(hasReminders: boolean): Promise<void> {
    const permission = await notifications.getPermission();
    const state = store.getDeviceState(REMINDER_STATE);
    if (hasReminders && permission === 'requestable' && !state.wasPromptDeclined) {
      void store.execute(recordPromptResult, await notifications.requestPermission());
    } else if (permission !== state.permission) {
      void store.execute(updateReminderState, { permission });
    }
  }

  async function runSync(): Promise<void> {
    isRunQueued = false;
    lastInputs = readInputs();
    const reminders = listReminders(readReminderSources(store), new Date());
    await refreshPermission(reminders.length > 0);
    // A run queued meanwhile, as after a permission prompt, derives newer reminders than these.
    if (isRunQueued) return;
    const isGranted = store.getDeviceState(REMINDER_STATE).permission === 'granted';
    await reconcileReminders(isGranted ? reminders : []);
  }

  function recordOutcome(hasSyncFailed: boolean): void {
    if (hasSyncFailed === store.getDeviceState(REMINDER_STATE).hasSyncFailed) return;
    void store.execute(updateReminderState, { hasSyncFailed });
  }

  function syncReminders(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      queue = queue.then(runSync).then(
        () => recordOutcome(false),
        () => recordOutcome(true),
      );
    }
    return queue;
  }

  function syncChangedReminders(): Promise<void> {
    const hasChanged = readInputs().some((input, index) => input !== lastInputs[index]);
    return hasChanged ? syncReminders() : queue;
  }

  return { syncReminders, syncChangedReminders };
}
