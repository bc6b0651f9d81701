import type { LocalDate } from '../dates';

export type ReminderTable = 'vaccinations' | 'healthEvents' | 'incubations';

/** What a tap on the notification opens. */
export type ReminderTarget =
  { kind: 'record'; table: ReminderTable; id: string } | { kind: 'day'; date: LocalDate };

export interface Reminder {
  /** Derived from the reminder's subject, so it is the same every time the reminder is derived. */
  id: string;
  title: string;
  body: string;
  /** In milliseconds since the Unix epoch. */
  triggerAt: number;
  target: ReminderTarget;
}
