import type { RecordTable, RecordTypes } from '@/domain/dataset';
import {
  addDays,
  isInRange,
  splitRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@/domain/dates';
import { MIN_DATE } from '@/domain/limits';
import type { StoreReader } from '@/store/reader';

const BACKUP_INTERVAL_DAYS = 30;

function hasEggDayInRange(reader: StoreReader, range: DateRange): boolean {
  const firstDate = reader.getFirstDate('eggDays');
  if (firstDate === undefined) return false;
  if (firstDate >= range.start) return firstDate <= range.end;
  // Stopping at the first match avoids decoding years of rows.
  return splitRange(range, BACKUP_INTERVAL_DAYS).some(
    (part) => reader.listDays('eggDays', { range: part }).length > 0,
  );
}

function hasOtherRecordInRange(reader: StoreReader, range: DateRange): boolean {
  function hasRecord<Table extends RecordTable>(
    table: Table,
    getDate: (record: RecordTypes[Table]) => LocalDate,
  ): boolean {
    return reader.listRecords(table).some((record) => isInRange(getDate(record), range));
  }
  return (
    hasRecord('birds', (bird) => toLocalDate(new Date(bird.createdAt))) ||
    hasRecord('chickBatches', (batch) => batch.hatchDate) ||
    hasRecord('chickPhotos', (photo) => photo.takenOn) ||
    hasRecord('incubations', (incubation) => incubation.setOn) ||
    hasRecord('healthEvents', (event) => event.date) ||
    hasRecord('vaccinations', (vaccination) => vaccination.date) ||
    hasRecord('feedBags', (bag) => bag.openedOn) ||
    hasRecord('expenses', (expense) => expense.date) ||
    hasRecord('eggTransfers', (transfer) => transfer.date)
  );
}

/** Returns whether a record dated after `resetDate` is at least 30 days old. */
export function isBackupDue(
  reader: StoreReader,
  resetDate: LocalDate | null,
  today: LocalDate,
): boolean {
  const range = {
    start: resetDate ? addDays(resetDate, 1) : MIN_DATE,
    end: addDays(today, -BACKUP_INTERVAL_DAYS),
  };
  if (range.start > range.end) return false;
  return hasEggDayInRange(reader, range) || hasOtherRecordInRange(reader, range);
}
