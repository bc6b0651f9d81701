import type { LocalDate } from '@/domain/dates';
import { Refusal } from '@/domain/refusal';
import type { Incubation } from '@/domain/schemas/chicks';

import { createId } from '../create-id';
import type { Transaction } from '../transaction';
import { saveChickBatch } from './chick-batches';
import { putValidRecord, requireRecord } from './records';

export type IncubationInput = Omit<Incubation, 'endedOn' | 'hatchedCount' | 'batchId'>;

export interface HatchResult {
  endedOn: LocalDate;
  hatchedCount: number;
}

/** Creates or updates an incubation. An existing hatch result is kept. */
export function saveIncubation(transaction: Transaction, input: IncubationInput): Incubation {
  const stored = transaction.getRecord('incubations', input.id);
  // The schema reports these conflicts on the result's fields, which the editor does not show.
  if (stored?.endedOn && input.setOn > stored.endedOn) {
    throw new Refusal('invalidInput', 'This is after the hatch.', 'setOn');
  }
  if (stored?.hatchedCount && input.eggCount < stored.hatchedCount) {
    throw new Refusal('invalidInput', 'This is fewer than hatched.', 'eggCount');
  }
  return putValidRecord(transaction, 'incubations', { ...stored, ...input });
}

/** Deletes an incubation. Its chick batch remains. */
export function deleteIncubation(transaction: Transaction, id: string): void {
  transaction.deleteRecord('incubations', id);
}

function requireNoBatch(incubation: Incubation): void {
  if (incubation.batchId !== null) {
    throw new Refusal(
      'invalidInput',
      'This hatch has a batch of chicks. Delete the batch first.',
      'hatchedCount',
    );
  }
}

/** Applies `result` to the fields of a brooding batch that still equal those of `previous`. */
function correctBatch(transaction: Transaction, previous: Incubation, result: HatchResult): void {
  if (previous.batchId === null) return;
  const batch = requireRecord(transaction, 'chickBatches', previous.batchId);
  if (batch.status === 'graduated') return;
  const startCount =
    batch.startCount === previous.hatchedCount ? result.hatchedCount : batch.startCount;
  const lostCount = batch.startCount - batch.currentCount;
  saveChickBatch(transaction, {
    ...batch,
    hatchDate: batch.hatchDate === previous.endedOn ? result.endedOn : batch.hatchDate,
    startCount,
    currentCount: Math.max(0, startCount - lostCount),
  });
}

/** Ends an incubation or corrects its result. A `hatchedCount` that rises above 0 creates a batch. */
export function recordHatch(
  transaction: Transaction,
  { id, endedOn, hatchedCount }: HatchResult & { id: string },
): Incubation {
  const previous = requireRecord(transaction, 'incubations', id);
  if (hatchedCount === 0) requireNoBatch(previous);
  const newBatchId = hatchedCount > 0 && !previous.hatchedCount ? createId() : null;
  const incubation = putValidRecord(transaction, 'incubations', {
    ...previous,
    endedOn,
    hatchedCount,
    batchId: newBatchId ?? previous.batchId,
  });

  if (newBatchId === null) {
    correctBatch(transaction, previous, { endedOn, hatchedCount });
  } else {
    saveChickBatch(transaction, {
      id: newBatchId,
      flockId: incubation.flockId,
      species: incubation.species,
      parentBreeds: incubation.parentBreeds,
      hatchDate: endedOn,
      startCount: hatchedCount,
      currentCount: hatchedCount,
    });
  }
  return incubation;
}

/** Removes the hatch result, so the countdown and its reminders resume. */
export function deleteHatchResult(transaction: Transaction, id: string): void {
  const incubation = requireRecord(transaction, 'incubations', id);
  requireNoBatch(incubation);
  transaction.putRecord('incubations', { ...incubation, endedOn: null, hatchedCount: null });
}
