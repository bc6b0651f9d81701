import { backdateArrival } from '@/domain/birds';
import { RECORD_TABLES } from '@/domain/dataset';
import type { LocalDate } from '@/domain/dates';
import type { ImportPlan } from '@/domain/import/import-plan';
import { revertDay } from '@/domain/import/revert-day';
import { findFirstEggDate } from '@/domain/laying/bird-entries';
import { Refusal } from '@/domain/refusal';
import type { EggDay } from '@/domain/schemas/egg-day';

import { listFlockRecords } from '../flock-records';
import { LAST_IMPORT_STATE } from '../last-import';
import type { StoreReader } from '../reader';
import type { DayKey, Transaction } from '../transaction';
import { deleteFlock } from './flock-removal';

function isUnedited(importedRecord: object, storedRecord: object | undefined): boolean {
  return JSON.stringify(storedRecord) === JSON.stringify(importedRecord);
}

/** Returns the date of the bird's first credit, health event or vaccination. */
function findFirstReferenceDate(reader: StoreReader, birdId: string): LocalDate | undefined {
  const careRecords = [
    ...reader.listRecords('healthEvents'),
    ...reader.listRecords('vaccinations'),
  ];
  const dates = careRecords
    .filter(({ birdIds }) => birdIds.includes(birdId))
    .map(({ date }) => date);
  const firstEggDate = findFirstEggDate(reader.listDays('eggDays'), birdId);
  if (firstEggDate) dates.push(firstEggDate);
  return dates.sort()[0];
}

function isFlockInUse(reader: StoreReader, flockId: string): boolean {
  return (
    reader.getFirstDate('eggDays', flockId) !== undefined ||
    reader.listDays('weatherDays', { flockId }).some((day) => day.source === 'manual') ||
    RECORD_TABLES.some((table) => listFlockRecords(reader, table, flockId).length > 0)
  );
}

function revertDays(transaction: Transaction, { dayChanges }: ImportPlan): void {
  const birdIds = new Set(transaction.listRecords('birds').map((bird) => bird.id));
  const revertedDays: EggDay[] = [];
  const emptiedDays: DayKey[] = [];
  for (const change of dayChanges) {
    const { flockId, date } = change.after;

    const day = revertDay(change, transaction.getDay('eggDays', flockId, date), birdIds);
    if (day) revertedDays.push(day);
    else emptiedDays.push(change.after);
  }
  transaction.deleteDays('eggDays', emptiedDays);
  transaction.putDays('eggDays', revertedDays);
}

function revertArrivals(transaction: Transaction, { birdChanges }: ImportPlan): void {
  for (const { before, after } of birdChanges) {
    const bird = transaction.getRecord('birds', after.id);
    if (!bird || bird.hatchDate !== after.hatchDate) continue;
    if (!isUnedited(after.history, bird.history)) continue;
    const revertedBird = { ...bird, history: before.history };
    const firstDate = findFirstReferenceDate(transaction, bird.id);
    transaction.putRecord(
      'birds',
      firstDate ? backdateArrival(revertedBird, firstDate) : revertedBird,
    );
  }
}

/**
 * Reverses the last import. Eggs logged since then remain, and so does a bird or flock that it
 * added, if that has been edited or has gained records.
 */
export function revertImport(
  transaction: Transaction,
  { plan, planFileName }: { plan: ImportPlan; planFileName: string },
): void {
  if (transaction.getDeviceState(LAST_IMPORT_STATE)?.planFileName !== planFileName) {
    throw new Refusal('notFound', 'This import has already been undone.');
  }
  revertDays(transaction, plan);
  revertArrivals(transaction, plan);
  for (const bird of plan.newBirds) {
    if (!isUnedited(bird, transaction.getRecord('birds', bird.id))) continue;
    if (!findFirstReferenceDate(transaction, bird.id)) transaction.deleteRecord('birds', bird.id);
  }
  for (const flock of plan.newFlocks) {
    if (!isUnedited(flock, transaction.getRecord('flocks', flock.id))) continue;
    if (!isFlockInUse(transaction, flock.id)) deleteFlock(transaction, flock.id);
  }
  transaction.putDeviceState(LAST_IMPORT_STATE, null);
}
