import { useEffect, useEffectEvent } from 'react';

import type { ReminderTable, ReminderTarget } from '@/domain/reminders/reminder';
import { useServices } from '@/services/services';

import { useOpenScreen } from '../common/use-open-screen';
import { useSelectedDate } from '../today/selected-date';

const ROUTE_NAMES: Record<ReminderTable, string> = {
  vaccinations: 'vaccination',
  healthEvents: 'health-event',
  incubations: 'incubation',
};

export function useReminderTaps(): void {
  const { notifications } = useServices();
  const openScreen = useOpenScreen();
  const { openDate } = useSelectedDate();

  const openTarget = useEffectEvent((target: ReminderTarget) => {
    if (target.kind === 'day') openDate(target.date);
    else openScreen(`/${ROUTE_NAMES[target.table]}/${target.id}`, '(records)');
  });
  useEffect(() => notifications?.subscribeToTaps((target) => openTarget(target)), [notifications]);
}
