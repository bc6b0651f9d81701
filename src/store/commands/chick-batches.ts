import type { LocalDate } from '@/domain/dates';
import { removeRecipients } from '@/domain/doses';
import { Refusal } from '@/domain/refusal';
import {
  graduatedBirdsSchema,
  type ChickBatch,
  type ChickPhoto,
  type GraduatedBirds,
} from '@/domain/schemas/chicks';
import { validateInput } from '@/domain/validation';

import type { Transaction } from '../transaction';
import { addBird } from './birds';
import { putValidRecord, requireRecord } from './records';

export type ChickBatchInput = Omit<ChickBatch, 'status' | 'graduatedAt'>;

interface Graduation extends Partial<GraduatedBirds> {
  id: string;
  graduatedAt: LocalDate;
}

function requireEditable(batch: ChickBatch | undefined): void {
  if (batch?.status === 'graduated') {
    throw new Refusal('readOnly', 'This batch has graduated, so only its photos can change.');
  }
}

export function saveChickBatch(transaction: Transaction, input: ChickBatchInput): ChickBatch {
  requireEditable(transaction.getRecord('chickBatches', input.id));
  return putValidRecord(transaction, 'chickBatches', {
    ...input,
    status: 'brooding',
    graduatedAt: null,
  });
}

export function adjustChickCount(
  transaction: Transaction,
  { id, delta }: { id: string; delta: number },
): ChickBatch {
  const batch = requireRecord(transaction, 'chickBatches', id);
  return saveChickBatch(transaction, { ...batch, currentCount: batch.currentCount + delta });
}

/** Makes the batch read-only, and adds one bird for each of `birdNames` with the batch's vaccinations. */
export function graduateChickBatch(transaction: Transaction, graduation: Graduation): void {
  const { id, graduatedAt } = graduation;
  const batch = requireRecord(transaction, 'chickBatches', id);
  requireEditable(batch);
  const { birdNames, breed } = validateInput(graduatedBirdsSchema, graduation, null);
  if (birdNames.length > batch.currentCount) {
    throw new Refusal('invalidInput', 'There can’t be more birds than chicks in the batch.');
  }
  putValidRecord(transaction, 'chickBatches', { ...batch, status: 'graduated', graduatedAt });

  const { flockId, species, hatchDate } = batch;
  const birdFields = { flockId, species, hatchDate, breed, arrivalDate: graduatedAt };
  const birdIds = birdNames.map(
    (name) => addBird(transaction, { ...birdFields, name, status: 'pointOfLay' }).id,
  );
  for (const vaccination of transaction.listRecords('vaccinations')) {
    if (!vaccination.chickBatchIds.includes(id)) continue;
    transaction.putRecord('vaccinations', {
      ...vaccination,
      birdIds: [...vaccination.birdIds, ...birdIds],
    });
  }
}

/** Deletes a batch and its photos. Its incubation, vaccinations and graduated birds remain. */
export function deleteChickBatch(transaction: Transaction, batchId: string): void {
  for (const photo of transaction.listRecords('chickPhotos')) {
    if (photo.batchId === batchId) deleteChickPhoto(transaction, photo.id);
  }
  for (const incubation of transaction.listRecords('incubations')) {
    if (incubation.batchId !== batchId) continue;
    transaction.putRecord('incubations', { ...incubation, batchId: null });
  }
  for (const vaccination of transaction.listRecords('vaccinations')) {
    if (!vaccination.chickBatchIds.includes(batchId)) continue;
    transaction.putRecord('vaccinations', removeRecipients(vaccination, [batchId]));
  }
  transaction.deleteRecord('chickBatches', batchId);
}

export function saveChickPhoto(transaction: Transaction, photo: ChickPhoto): ChickPhoto {
  requireRecord(transaction, 'chickBatches', photo.batchId);
  return putValidRecord(transaction, 'chickPhotos', photo);
}

export function deleteChickPhoto(transaction: Transaction, photoId: string): void {
  transaction.deleteRecord('chickPhotos', photoId);
}
