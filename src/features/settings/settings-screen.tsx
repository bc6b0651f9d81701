import Fence from 'lucide-react-native/icons/fence';
import type { ReactNode } from 'react';

import { useServices } from '@/services/services';
import { Card } from '@/ui/card';
import { ListCard } from '@/ui/list-row';
import { Screen } from '@/ui/screen';

import { BackupSettings } from '../backup/backup-settings';
import { useOpenScreen } from '../common/use-open-screen';
import { ExportRow } from '../export/export-row';
import { ImportRows } from '../import/import-rows';
import { PremiumSettings } from '../premium/premium-settings';
import { ReminderSettings } from '../reminders/reminder-settings';
import { WeatherSettings } from '../weather/weather-settings';
import { PrivacyNote } from './privacy-note';
import { UnitSettings } from './unit-settings';

export function SettingsScreen(): ReactNode {
  const { SettingsExtension } = useServices();
  const openScreen = useOpenScreen();
  return (
    <Screen title="Settings" navigationControl={null}>
      <ListCard icon={Fence} title="Manage flocks" onPress={() => openScreen('/flocks')} />
      <BackupSettings />
      <Card title="Spreadsheets">
        <ExportRow />
        <ImportRows />
      </Card>
      <ReminderSettings />
      <WeatherSettings />
      <UnitSettings />
      <PremiumSettings />
      <PrivacyNote />
      {SettingsExtension && <SettingsExtension />}
    </Screen>
  );
}
