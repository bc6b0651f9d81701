import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { useServices } from '@/services/services';
import { updateSettings } from '@/store/commands/settings';
import { useSettings } from '@/store/hooks';
import { Card } from '@/ui/card';
import { SwitchRow } from '@/ui/form/switch-row';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { useOpenScreen } from '../common/use-open-screen';
import { useRunCommand } from '../common/use-run-command';
import { LastFetchNotice } from './last-fetch-notice';
import { WeatherAttribution } from './weather-attribution';
import { describeLocation } from './weather-text';

export function WeatherSettings(): ReactNode {
  const { weather } = useServices();
  const settings = useSettings();
  const openScreen = useOpenScreen();
  const runCommand = useRunCommand();
  const location = describeLocation(settings);
  return (
    <Card title="Weather and daylight">
      <ListRow
        icon={MapPin}
        title="Location"
        subtitle={location ?? 'Not set'}
        onPress={() => openScreen('/location')}
      />
      {weather ? (
        <>
          <SwitchRow
            label="Automatic weather"
            hint={location ? 'Fills in the last five days' : 'Needs a location'}
            value={settings.isWeatherEnabled}
            onChange={(isWeatherEnabled) => runCommand(updateSettings, { isWeatherEnabled })}
          />
          <LastFetchNotice weather={weather} />
          <WeatherAttribution />
        </>
      ) : (
        <Text variant="caption">
          Automatic weather isn’t available in this build. You can enter it by hand on Today.
        </Text>
      )}
    </Card>
  );
}
