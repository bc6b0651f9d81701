import { addDays, listDates, toInstant, toLocalDate, type LocalDate } from '../dates';
import type { DoseRecords } from '../doses';
import type { Incubation } from '../schemas/chicks';
import type { WithdrawalRecords } from '../withdrawal';
import {
  listDoseReminders,
  listIncubationReminders,
  listWithdrawalReminders,
} from './record-reminders';
import type { Reminder } from './reminder';

/** iOS keeps only 64 pending notifications per app. */
const MAX_REMINDER_COUNT = 60;

/** A repeating trigger cannot skip a day, so each evening is scheduled separately. */
const EVENING_REMINDER_DAYS = 30;

export interface ReminderSources extends DoseRecords, WithdrawalRecords {
  incubations: readonly Incubation[];
  /** `HH:mm`, or null when the evening reminder is off. */
  eveningReminderTime: string | null;
  /** True if the evening reminder of the current day is not needed. */
  skipsCurrentEvening: boolean;
}

function listEveningReminders(sources: ReminderSources, today: LocalDate): Reminder[] {
  const { eveningReminderTime, skipsCurrentEvening } = sources;
  if (eveningReminderTime === null) return [];
  const start = skipsCurrentEvening ? addDays(today, 1) : today;
  return listDates({ start, end: addDays(today, EVENING_REMINDER_DAYS - 1) }).map((date) => ({
    id: `evening.${date}`,
    title: 'Any eggs today?',
    body: 'Nothing is logged yet. Tap to add the day’s count.',
    triggerAt: toInstant(date, eveningReminderTime).getTime(),
    target: { kind: 'day', date },
  }));
}

export function compareTriggerTimes(first: Reminder, second: Reminder): number {
  return first.triggerAt - second.triggerAt;
}

function selectUpcoming(reminders: readonly Reminder[], now: Date): Reminder[] {
  return reminders.filter(({ triggerAt }) => triggerAt > now.getTime()).sort(compareTriggerTimes);
}

/**
 * Lists the reminders to schedule after `now`, in the device's current time zone.
 * Evening reminders use only the capacity that the reminders of records leave.
 */
export function listReminders(sources: ReminderSources, now: Date): Reminder[] {
  const today = toLocalDate(now);
  const recordReminders = [
    ...listDoseReminders(sources),
    ...listWithdrawalReminders(sources, today),
    ...listIncubationReminders(sources.incubations),
  ];
  return [
    ...selectUpcoming(recordReminders, now),
    ...selectUpcoming(listEveningReminders(sources, today), now),
  ].slice(0, MAX_REMINDER_COUNT);
}
