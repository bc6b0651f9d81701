import { getToday, listDates, type DateRange, type LocalDate } from '@/domain/dates';
import { createEggDay } from '@/domain/eggs';
import { Refusal } from '@/domain/refusal';
import { dayRangeSchema, type AwayPeriod, type EggDay } from '@/domain/schemas/egg-day';
import { getSpreadWindow, listMissedDates, planSpread, planUnspread } from '@/domain/spread';
import { validateInput } from '@/domain/validation';

import { listFlockRecords } from '../flock-records';
import type { StoreReader } from '../reader';
import type { DayKey, Transaction } from '../transaction';
import { putValidRecord, requireRecord } from './records';

type FlockRange = DateRange & { flockId: string };

/** Logs a total of 0 on each day of the range that has no entry. */
export function markNoEggs(transaction: Transaction, { flockId, ...bounds }: FlockRange): void {
  requireRecord(transaction, 'flocks', flockId);
  const range = validateInput(dayRangeSchema, bounds, getToday());
  const emptyDates = listDates(range).filter(
    (date) => !transaction.getDay('eggDays', flockId, date),
  );
  transaction.putDays(
    'eggDays',
    emptyDates.map((date) => createEggDay(flockId, date)),
  );
}

/** Reverses `markNoEggs`: removes each entry in the range whose total is 0. */
export function clearNoEggs(transaction: Transaction, { flockId, ...range }: FlockRange): void {
  const days = transaction.listDays('eggDays', { flockId, range });
  transaction.deleteDays(
    'eggDays',
    days.filter((day) => day.total === 0),
  );
}

export function saveAwayPeriod(transaction: Transaction, period: AwayPeriod): void {
  putValidRecord(transaction, 'awayPeriods', period);
}

export function deleteAwayPeriod(transaction: Transaction, id: string): void {
  transaction.deleteRecord('awayPeriods', id);
}

/** Lists the flock's days without an entry directly before `date`. */
export function readMissedDates(reader: StoreReader, { flockId, date }: DayKey): LocalDate[] {
  const earlierDays = reader.listDays('eggDays', { flockId, range: getSpreadWindow(date) });
  const awayPeriods = listFlockRecords(reader, 'awayPeriods', flockId);
  return listMissedDates(date, earlierDays, awayPeriods);
}

/** Returns the days that `spreadCollection` would write, or none if there is nothing to spread. */
export function previewSpread(reader: StoreReader, { flockId, date }: DayKey): EggDay[] {
  const collection = reader.getDay('eggDays', flockId, date);
  if (!collection || collection.spreadFrom) return [];
  return planSpread(collection, readMissedDates(reader, collection));
}

export function spreadCollection(transaction: Transaction, collectionKey: DayKey): void {
  const days = previewSpread(transaction, collectionKey);
  if (days.length === 0) throw new Refusal('notFound', 'There are no eggs to spread.');
  transaction.putDays('eggDays', days);
}

export function undoSpread(transaction: Transaction, { flockId, date }: DayKey): void {
  const filledDays = transaction
    .listDays('eggDays', { flockId, range: getSpreadWindow(date) })
    .filter((day) => day.spreadFrom === date);
  const collection = transaction.getDay('eggDays', flockId, date);
  if (!collection && filledDays.length === 0)
    throw new Refusal('notFound', 'These eggs are no longer spread.');
  transaction.deleteDays('eggDays', filledDays);
  transaction.putDays(
    'eggDays',
    planUnspread(collection ?? createEggDay(flockId, date), filledDays),
  );
}
