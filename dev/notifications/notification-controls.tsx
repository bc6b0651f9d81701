import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';

import { useServices } from '@/services/services';
import { REMINDER_STATE } from '@/store/commands/reminders';
import { useDeviceState } from '@/store/hooks';
import { Field } from '@/ui/form/field';
import { SwitchRow } from '@/ui/form/switch-row';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import {
  setSimulatedPermission,
  simulatedNotificationService,
  simulateTap,
} from './simulated-notification-service';
import { useScheduledReminders } from './use-scheduled-reminders';

export function NotificationControls(): ReactNode {
  const isSimulated = useServices().notifications === simulatedNotificationService;
  const { permission } = useDeviceState(REMINDER_STATE);
  const reminders = useScheduledReminders();
  return (
    <>
      {isSimulated && (
        <SwitchRow
          label="Deny notifications"
          hint="Notifications are simulated here. Press a scheduled one to simulate a tap on it."
          value={permission === 'denied'}
          onChange={(isDenied) => setSimulatedPermission(isDenied ? 'denied' : 'granted')}
        />
      )}
      <Field label="Scheduled notifications">
        {reminders.length === 0 && <Text variant="caption">Nothing is scheduled.</Text>}
        {reminders.map((reminder) => (
          <ListRow
            key={reminder.id}
            testID="scheduled-notification"
            title={reminder.title}
            subtitle={lightFormat(reminder.triggerAt, 'yyyy-MM-dd HH:mm')}
            onPress={isSimulated ? () => simulateTap(reminder) : undefined}
          />
        ))}
      </Field>
    </>
  );
}
