import type { NotificationPermission } from '@/services/notifications';

import type { DeviceStateKey } from '../device-state';
import type { Transaction } from '../transaction';

interface ReminderState {
  /** The last permission that `NotificationService` reported. */
  permission: NotificationPermission;
  /** True from a declined prompt until permission is granted. It suppresses automatic prompts. */
  wasPromptDeclined: boolean;
  /** True if the last attempt to schedule the reminders threw. */
  hasSyncFailed: boolean;
}

export const REMINDER_STATE: DeviceStateKey<ReminderState> = {
  rowId: 'device/reminders',
  defaultValue: { permission: 'requestable', wasPromptDeclined: false, hasSyncFailed: false },
};

export function updateReminderState(
  transaction: Transaction,
  changes: Partial<ReminderState>,
): void {
  const state = { ...transaction.getDeviceState(REMINDER_STATE), ...changes };
  if (state.permission === 'granted') state.wasPromptDeclined = false;
  transaction.putDeviceState(REMINDER_STATE, state);
}

export function recordPromptResult(
  transaction: Transaction,
  permission: NotificationPermission,
): void {
  updateReminderState(transaction, { permission, wasPromptDeclined: permission !== 'granted' });
}
