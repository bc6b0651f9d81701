import { replaceHistoryFlock } from '@/domain/bird-history';
import { DAY_TABLES, RECORD_TABLES } from '@/domain/dataset';
import { isInRange } from '@/domain/dates';
import { wasEverInFlock } from '@/domain/flock-membership';
import { mergeEggDays, shouldReplaceWeather } from '@/domain/flock-merge';
import { Refusal } from '@/domain/refusal';

import { listFlockRecords } from '../flock-records';
import { LAST_IMPORT_STATE } from '../last-import';
import type { Transaction } from '../transaction';
import { deleteBirds } from './birds';
import { deleteChickBatch } from './chick-batches';
import { requireRecord } from './records';
import { updateSettings } from './settings';

interface FlockMerge {
  /** The flock that is removed. */
  sourceId: string;
  targetId: string;
}

function replaceFlockInHistories(
  transaction: Transaction,
  flockId: string,
  replacementId: string | null,
): void {
  for (const bird of transaction.listRecords('birds')) {
    if (wasEverInFlock(bird, flockId)) {
      transaction.putRecord('birds', replaceHistoryFlock(bird, flockId, replacementId));
    }
  }
}

/** Deletes a flock with its birds and records. Health events and vaccinations remain. */
export function deleteFlock(transaction: Transaction, flockId: string): void {
  requireRecord(transaction, 'flocks', flockId);
  for (const table of DAY_TABLES) {
    transaction.deleteDays(table, transaction.listDays(table, { flockId }));
  }

  // Other records refer to birds and chick batches, so their own commands delete them.
  const birdIds = listFlockRecords(transaction, 'birds', flockId).map((bird) => bird.id);
  deleteBirds(transaction, birdIds);
  for (const batch of listFlockRecords(transaction, 'chickBatches', flockId)) {
    deleteChickBatch(transaction, batch.id);
  }
  for (const table of RECORD_TABLES) {
    for (const { id } of listFlockRecords(transaction, table, flockId)) {
      transaction.deleteRecord(table, id);
    }
  }
  replaceFlockInHistories(transaction, flockId, null);
  transaction.deleteRecord('flocks', flockId);

  // Undoing an earlier import could write days back into the deleted flock.
  transaction.putDeviceState(LAST_IMPORT_STATE, null);
  if (transaction.getSettings().activeFlockId === flockId) {
    updateSettings(transaction, {
      activeFlockId: transaction.listRecords('flocks')[0]?.id ?? null,
    });
  }
}

function copyDays(transaction: Transaction, { sourceId, targetId }: FlockMerge): void {
  const sourceDays = transaction.listDays('eggDays', { flockId: sourceId });
  const targetDays = transaction.listDays('eggDays', { flockId: targetId });
  transaction.putDays('eggDays', mergeEggDays(sourceDays, targetDays, targetId));

  const weatherDays = transaction
    .listDays('weatherDays', { flockId: sourceId })
    .filter((day) =>
      shouldReplaceWeather(transaction.getDay('weatherDays', targetId, day.date), day),
    )
    .map((day) => ({ ...day, flockId: targetId }));
  transaction.putDays('weatherDays', weatherDays);
}

/** Deletes each away period of the source that one of the target's already covers. */
function deleteCoveredAwayPeriods(
  transaction: Transaction,
  { sourceId, targetId }: FlockMerge,
): void {
  const targetPeriods = listFlockRecords(transaction, 'awayPeriods', targetId);
  for (const { id, start, end } of listFlockRecords(transaction, 'awayPeriods', sourceId)) {
    if (targetPeriods.some((period) => isInRange(start, period) && isInRange(end, period))) {
      transaction.deleteRecord('awayPeriods', id);
    }
  }
}

/** Moves every bird and record of the source into the target, then deletes the source. */
export function mergeFlocks(transaction: Transaction, merge: FlockMerge): void {
  const { sourceId, targetId } = merge;
  requireRecord(transaction, 'flocks', targetId);
  if (sourceId === targetId) throw new Refusal('invalidInput', 'Choose another flock.');

  copyDays(transaction, merge);
  deleteCoveredAwayPeriods(transaction, merge);
  replaceFlockInHistories(transaction, sourceId, targetId);
  for (const table of RECORD_TABLES) {
    for (const record of listFlockRecords(transaction, table, sourceId)) {
      transaction.putRecord(table, { ...record, flockId: targetId });
    }
  }
  if (transaction.getSettings().activeFlockId === sourceId) {
    updateSettings(transaction, { activeFlockId: targetId });
  }
  deleteFlock(transaction, sourceId);
}
