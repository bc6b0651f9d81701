import type { ReactNode } from 'react';

import { useAutomaticSnapshots } from '../backup/use-automatic-snapshots';
import { usePendingPhotoRecovery } from '../photos/use-pending-photo-recovery';
import { useEntitlementCheck } from '../premium/use-entitlement-check';
import { useReminderSync } from '../reminders/use-reminder-sync';
import { useWeatherSync } from '../weather/use-weather-sync';
import { useTimeZoneReload } from './use-time-zone-reload';

/** Hosts the work that belongs to no screen. It renders nothing, so its updates are cheap. */
export function BackgroundTasks(): ReactNode {
  useTimeZoneReload();
  useEntitlementCheck();
  useWeatherSync();
  useReminderSync();
  useAutomaticSnapshots();
  usePendingPhotoRecovery();
  return null;
}
