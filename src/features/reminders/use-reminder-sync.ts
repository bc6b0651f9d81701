import { useEffect, useMemo } from 'react';

import { useServices } from '@/services/services';
import { useStore } from '@/store/hooks';

import { useForegroundEffect } from '../common/use-foreground-effect';
import { createReminderSync } from './reminder-sync';
import { useReminderTaps } from './use-reminder-taps';

/** Schedules the reminders that the records imply, and opens the subject of a tapped one. */
export function useReminderSync(): void {
  const store = useStore();
  const { notifications } = useServices();
  const sync = useMemo(
    () => notifications && createReminderSync(store, notifications),
    [store, notifications],
  );

  // The permission, the date and the time zone can change while the app is in the background.
  useForegroundEffect(() => sync?.syncReminders());
  useEffect(() => sync && store.subscribe(sync.syncChangedReminders), [store, sync]);
  useReminderTaps();
}
