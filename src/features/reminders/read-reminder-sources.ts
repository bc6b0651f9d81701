import { getToday } from '@/domain/dates';
import type { ReminderSources } from '@/domain/reminders/list-reminders';
import type { StoreReader } from '@/store/reader';

function hasEntryToday(reader: StoreReader): boolean {
  const today = getToday();
  return reader.listRecords('flocks').some((flock) => reader.getDay('eggDays', flock.id, today));
}

/** Runs after every store change, so it makes only cached reads. Unchanged values keep their identity. */
export function readReminderSources(reader: StoreReader): ReminderSources {
  const { eveningReminderTime } = reader.getSettings();
  return {
    birds: reader.listRecords('birds'),
    chickBatches: reader.listRecords('chickBatches'),
    healthEvents: reader.listRecords('healthEvents'),
    incubations: reader.listRecords('incubations'),
    vaccinations: reader.listRecords('vaccinations'),
    eveningReminderTime,
    skipsCurrentEvening: eveningReminderTime !== null && hasEntryToday(reader),
  };
}
