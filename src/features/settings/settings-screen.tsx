import type { ReactNode } from 'react';

import { useServices } from '@/services/services';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';

import { BackupSettings } from '../backup/backup-settings';
import { ExportRow } from '../export/export-row';
import { ImportRows } from '../import/import-rows';
import { ReminderSettings } from '../reminders/reminder-settings';

export function SettingsScreen(): ReactNode {
  const { SettingsExtension } = useServices();
  return (
    <Screen title="Settings" navigationControl={null}>
      <BackupSettings />
      <Card title="Spreadsheets">
        <ExportRow />
        <ImportRows />
      </Card>
      <ReminderSettings />
      {SettingsExtension && <SettingsExtension />}
    </Screen>
  );
}
