import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { getCoordinates } from '@/domain/location';
import { useDays, useSettings } from '@/store/hooks';
import { ListRow } from '@/ui/list-row';

import { useOpenScreen } from '../common/use-open-screen';
import { WeatherAttribution } from '../weather/weather-attribution';
import type { ChartPeriod } from './chart-period';

/** Credits the source of the chart's temperatures, and links to the location if none is set. */
export function SeasonFootnote({ flockId, range }: ChartPeriod): ReactNode {
  const openScreen = useOpenScreen();
  const coordinates = getCoordinates(useSettings());
  const weatherDays = useDays('weatherDays', { flockId, range });
  return (
    <>
      {weatherDays.some((day) => day.source === 'auto') && <WeatherAttribution />}
      {!coordinates && (
        <ListRow
          icon={Sun}
          title="Show daylight too"
          subtitle="Say where your birds live"
          onPress={() => openScreen('/location')}
        />
      )}
    </>
  );
}
