import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { updateSettings } from '@/store/commands/settings';
import { useSettings } from '@/store/hooks';
import { TimePicker } from '@/ui/date-picker/time-picker';
import { Field } from '@/ui/form/field';
import { useInputStyles } from '@/ui/form/input';
import { SwitchRow } from '@/ui/form/switch-row';
import { formatTime } from '@/ui/format-time';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { useRunCommand } from '../common/use-run-command';

const DEFAULT_EVENING_TIME = '19:00';
const TIME_LABEL = 'Remind me at';

export function EveningReminderSettings(): ReactNode {
  const inputStyles = useInputStyles();
  const runCommand = useRunCommand();
  const { eveningReminderTime } = useSettings();

  function saveTime(time: string | null): void {
    void runCommand(updateSettings, { eveningReminderTime: time });
  }

  return (
    <>
      <SwitchRow
        label="Evening reminder"
        hint="Only on days with nothing logged."
        value={eveningReminderTime !== null}
        onChange={(isEnabled) => saveTime(isEnabled ? DEFAULT_EVENING_TIME : null)}
      />
      {eveningReminderTime !== null && (
        <Field label={TIME_LABEL}>
          <TimePicker
            label={TIME_LABEL}
            value={eveningReminderTime}
            onChange={saveTime}
            style={inputStyles.box}
          >
            <Row justify="space-between">
              <Text>{formatTime(eveningReminderTime)}</Text>
              <Icon source={Clock} color="textMuted" size={18} />
            </Row>
          </TimePicker>
        </Field>
      )}
    </>
  );
}
