import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { getWeatherRequest, isSameRequest } from '@/domain/weather-request';
import type { WeatherService } from '@/services/weather';
import { LAST_WEATHER_FETCH_STATE } from '@/store/commands/weather';
import { useDeviceState, useSettings, useStore } from '@/store/hooks';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { syncWeather } from './sync-weather';
import { WEATHER_ERROR_MESSAGES } from './weather-text';

/** Shows the outcome of today's latest fetch for the current location. */
export function LastFetchNotice({ weather }: { weather: WeatherService }): ReactNode {
  const store = useStore();
  const request = getWeatherRequest(useSettings(), useToday());
  const lastFetch = useDeviceState(LAST_WEATHER_FETCH_STATE);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryFetch(): Promise<void> {
    setIsRetrying(true);
    await syncWeather(store, weather);
    setIsRetrying(false);
  }

  if (!lastFetch || !isSameRequest(lastFetch.request, request)) return null;
  if (isRetrying) return <Notice title="Updating the weather…" />;
  if (lastFetch.outcome === 'success') {
    return (
      <Row>
        <Icon source={Check} color="success" size={16} />
        <Text variant="label" color="success">
          Weather updated today
        </Text>
      </Row>
    );
  }
  return (
    <Notice
      title="The weather wasn’t updated today"
      message={`${WEATHER_ERROR_MESSAGES[lastFetch.outcome]} The app tries again when you next open it.`}
      actions={[{ label: 'Try again now', onPress: retryFetch }]}
    />
  );
}
