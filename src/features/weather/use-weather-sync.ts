import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useActiveFlock, useSettings, useStore } from '@/store/hooks';
import { useToday } from '@/ui/use-today';

import { useForegroundEffect } from '../common/use-foreground-effect';
import { syncWeather } from './sync-weather';

/** Syncs on launch, in the foreground, at midnight, and when the weather settings or flock change. */
export function useWeatherSync(): void {
  const store = useStore();
  const { weather } = useServices();
  const today = useToday();
  // Adding a flock and restoring a backup both replace this record.
  const activeFlock = useActiveFlock();
  const { isWeatherEnabled, lat, lon } = useSettings();

  useForegroundEffect(() => weather && syncWeather(store, weather));
  useEffect(() => {
    if (weather) void syncWeather(store, weather);
  }, [store, weather, today, activeFlock, isWeatherEnabled, lat, lon]);
}
