import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { MORNING_REMINDER_TIME } from '@/domain/reminders/record-reminders';
import { useServices } from '@/services/services';
import { REMINDER_STATE } from '@/store/commands/reminders';
import { useDeviceState } from '@/store/hooks';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatTime } from '@/ui/format-time';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { EveningReminderSettings } from './evening-reminder-settings';
import { PermissionNotice } from './permission-notice';
import { usePermissionAction } from './use-permission-action';

function PermissionStatus(): ReactNode {
  const permissionAction = usePermissionAction();
  const { permission, wasPromptDeclined } = useDeviceState(REMINDER_STATE);
  const isGranted = permission === 'granted';
  const isUnanswered = permission === 'requestable' && !wasPromptDeclined;
  return (
    <>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <Text variant="strong">Notifications</Text>
          {isGranted && <Badge label="Allowed" tone="success" />}
          {!isGranted && <Badge label={isUnanswered ? 'Not asked yet' : 'Not allowed'} />}
        </Row>
        <Text variant="caption">
          At {formatTime(MORNING_REMINDER_TIME)} for a next dose, lockdown, hatch day and the end of
          an egg withdrawal.
        </Text>
        {isGranted && Platform.OS === 'android' && (
          <Text variant="caption">
            If they come late, allow “Alarms and reminders” for this app in the phone’s settings.
          </Text>
        )}
      </Column>
      {isUnanswered && permissionAction && <Button variant="secondary" {...permissionAction} />}
    </>
  );
}

export function ReminderSettings(): ReactNode {
  const { notifications } = useServices();
  return (
    <Card title="Reminders">
      {notifications && <PermissionStatus />}
      <PermissionNotice />
      {notifications && <EveningReminderSettings />}
    </Card>
  );
}
