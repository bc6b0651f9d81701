import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { useStore } from '@/store/hooks';

import { useForegroundEffect } from '../common/use-foreground-effect';

const LAUNCH_TIME_ZONE = getCalendars()[0].timeZone;

/**
 * Hermes caches the time zone until its runtime restarts. After travel, `Date` would put eggs on
 * the old zone's day and reminders at its 09:00, so the app saves and reloads.
 */
export function useTimeZoneReload(): void {
  const store = useStore();
  useForegroundEffect(async () => {
    if (Platform.OS === 'web' || getCalendars()[0].timeZone === LAUNCH_TIME_ZONE) return;
    await store.flush();
    // On Android a reload leaves the connection open, with the write lock of any interrupted save.
    await store.close();
    await reloadAppAsync('The time zone changed.');
  });
}
