import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { compareTriggerTimes } from '@/domain/reminders/list-reminders';
import type { Reminder } from '@/domain/reminders/reminder';
import { useServices } from '@/services/services';

const POLL_INTERVAL_MS = 500;

/** Polls the service while the screen is focused, because the system emits no change event. */
export function useScheduledReminders(): readonly Reminder[] {
  const { notifications } = useServices();
  const [reminders, setReminders] = useState<Reminder[]>([]);

  useFocusEffect(
    useCallback(() => {
      async function refreshReminders(): Promise<void> {
        const scheduledReminders = (await notifications?.listScheduledReminders()) ?? [];
        setReminders(scheduledReminders.sort(compareTriggerTimes));
      }
      void refreshReminders();
      const timer = setInterval(refreshReminders, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [notifications]),
  );

  return reminders;
}
