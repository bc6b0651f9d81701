import { backdateArrival, getRemainingBirdCapacity, isInCare } from '@/domain/birds';
import type { LocalDate } from '@/domain/dates';
import { applyCredit } from '@/domain/eggs';
import { STANDARD_BIRD_LIMIT } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import type { Bird } from '@/domain/schemas/bird';

import { createId } from '../create-id';
import { PREMIUM_STATE } from '../device-state';
import type { StoreReader } from '../reader';
import type { Transaction } from '../transaction';
import { putValidRecord, requireRecord } from './records';

export type NewBird = Pick<Bird, 'flockId' | 'name'> &
  Partial<Omit<Bird, 'id' | 'createdAt' | 'history'>> & {
    /** Null or omitted means "already here". */
    arrivalDate?: LocalDate | null;
  };

function requireBirdCapacity(reader: StoreReader): void {
  const isPremium = reader.getDeviceState(PREMIUM_STATE);
  if (getRemainingBirdCapacity(reader.listRecords('birds'), isPremium) === 0) {
    throw new Refusal(
      'birdLimit',
      `The standard app keeps up to ${STANDARD_BIRD_LIMIT} birds in care.`,
    );
  }
}

export function addBird(transaction: Transaction, newBird: NewBird): Bird {
  const { arrivalDate = null, status = 'laying', ...fields } = newBird;
  if (isInCare(status)) requireBirdCapacity(transaction);
  return putValidRecord(transaction, 'birds', {
    ...fields,
    id: createId(),
    createdAt: new Date().toISOString(),
    status,
    history: [{ date: arrivalDate, status, flockId: fields.flockId }],
  });
}

/** Moves the arrival of each bird in `birdIds` back to `date`, where it was later. */
export function backdateArrivals(
  transaction: Transaction,
  birdIds: readonly string[],
  date: LocalDate,
): void {
  for (const birdId of birdIds) {
    const bird = requireRecord(transaction, 'birds', birdId);
    const backdatedBird = backdateArrival(bird, date);
    if (backdatedBird !== bird) transaction.putRecord('birds', backdatedBird);
  }
}

/** Deletes a bird and its credits. Day totals, health events and vaccinations remain. */
export function deleteBird(transaction: Transaction, birdId: string): void {
  const creditedDays = transaction.listDays('eggDays').filter((day) => birdId in day.credits);
  transaction.putDays(
    'eggDays',
    creditedDays.map((day) => applyCredit(day, birdId, 0)),
  );
  for (const table of ['healthEvents', 'vaccinations'] as const) {
    for (const record of transaction.listRecords(table)) {
      if (!record.birdIds.includes(birdId)) continue;
      transaction.putRecord(table, {
        ...record,
        birdIds: record.birdIds.filter((id) => id !== birdId),
      });
    }
  }
  transaction.deleteRecord('birds', birdId);
}
