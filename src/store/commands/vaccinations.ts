import { hasRecipients } from '@/domain/doses';
import type { Vaccination } from '@/domain/schemas/vaccination';

import type { Transaction } from '../transaction';
import { applyBirdSelection, refuseEmptySelection } from './bird-selection';
import { putValidRecord, requireRecord } from './records';

/** Creates or replaces the vaccination `input.id`. One stored without recipients may stay without. */
export function saveVaccination(
  transaction: Transaction,
  input: Pick<Vaccination, 'id'> & Partial<Vaccination>,
): Vaccination {
  const storedVaccination = transaction.getRecord('vaccinations', input.id);
  const vaccination = putValidRecord(transaction, 'vaccinations', input);
  const requiresRecipients = !storedVaccination || hasRecipients(storedVaccination);
  if (requiresRecipients && !hasRecipients(vaccination)) refuseEmptySelection(transaction);

  const { chickBatchIds, previousDoseId } = vaccination;
  for (const batchId of chickBatchIds) requireRecord(transaction, 'chickBatches', batchId);
  if (previousDoseId) requireRecord(transaction, 'vaccinations', previousDoseId);
  applyBirdSelection(transaction, vaccination, storedVaccination);
  return vaccination;
}

export function setNextDoseDate(
  transaction: Transaction,
  { id, nextDoseDate }: Pick<Vaccination, 'id' | 'nextDoseDate'>,
): void {
  const vaccination = requireRecord(transaction, 'vaccinations', id);
  putValidRecord(transaction, 'vaccinations', { ...vaccination, nextDoseDate });
}

/** Deletes a vaccination, and links the doses that followed it to the dose that preceded it. */
export function deleteVaccination(transaction: Transaction, id: string): void {
  const { previousDoseId } = requireRecord(transaction, 'vaccinations', id);
  for (const vaccination of transaction.listRecords('vaccinations')) {
    if (vaccination.previousDoseId === id) {
      transaction.putRecord('vaccinations', { ...vaccination, previousDoseId });
    }
  }
  transaction.deleteRecord('vaccinations', id);
}
