import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { REMINDER_STATE } from '@/store/commands/reminders';
import { useDeviceState } from '@/store/hooks';
import { Notice } from '@/ui/notice';

import { usePermissionAction } from './use-permission-action';

/** Explains why reminders will not arrive. Renders nothing while they can. */
export function PermissionNotice(): ReactNode {
  const permissionAction = usePermissionAction();
  const { permission, wasPromptDeclined, hasSyncFailed } = useDeviceState(REMINDER_STATE);

  if (!permissionAction) {
    return (
      <Notice
        icon={BellOff}
        title="Reminders need the phone app"
        message="A browser can’t send them. Doses and hatches still show on Today when they are due."
      />
    );
  }
  if (permission === 'denied' || wasPromptDeclined) {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        message="You won’t get reminders until you allow them. Doses and hatches still show on Today when they are due."
        actions={[permissionAction]}
      />
    );
  }
  if (hasSyncFailed) {
    return (
      <Notice
        tone="warning"
        title="Some reminders couldn’t be set"
        message="The app tries again the next time you open it."
      />
    );
  }
  return null;
}
