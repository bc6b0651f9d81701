import type { Flock } from '@/domain/schemas/flock';

import { createId } from '../create-id';
import type { Transaction } from '../transaction';
import { putValidRecord, requireRecord } from './records';
import { updateSettings } from './settings';

export function selectFlock(transaction: Transaction, flockId: string): void {
  requireRecord(transaction, 'flocks', flockId);
  updateSettings(transaction, { activeFlockId: flockId });
}

/** Creates a flock and makes it the active one. */
export function addFlock(transaction: Transaction, name: string): Flock {
  const createdAt = new Date().toISOString();
  const flock = putValidRecord(transaction, 'flocks', { id: createId(), name, createdAt });
  selectFlock(transaction, flock.id);
  return flock;
}

export function renameFlock(
  transaction: Transaction,
  { id, name }: Pick<Flock, 'id' | 'name'>,
): Flock {
  return putValidRecord(transaction, 'flocks', {
    ...requireRecord(transaction, 'flocks', id),
    name,
  });
}
