import { useServices } from '@/services/services';
import { recordPromptResult, REMINDER_STATE } from '@/store/commands/reminders';
import { useDeviceState, useStore } from '@/store/hooks';
import type { Action } from '@/ui/button';

/** Returns the action that changes the notification permission, or null without the service. */
export function usePermissionAction(): Action | null {
  const store = useStore();
  const { notifications } = useServices();
  const { permission } = useDeviceState(REMINDER_STATE);
  if (!notifications) return null;
  if (permission !== 'requestable') {
    return { label: 'Open phone settings', onPress: () => notifications.openSystemSettings() };
  }
  return {
    label: 'Allow notifications',
    onPress: async () => store.execute(recordPromptResult, await notifications.requestPermission()),
  };
}
