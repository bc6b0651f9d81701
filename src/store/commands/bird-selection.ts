import { isInCare } from '@/domain/birds';
import { listBackdatedBirds, type BirdSelection } from '@/domain/flock-membership';
import { Refusal } from '@/domain/refusal';

import type { StoreReader } from '../reader';
import type { Transaction } from '../transaction';
import { backdateArrivals } from './birds';
import { requireRecord } from './records';

/** Refuses an empty `birdIds` field, unless the active flock has no bird to select. */
export function refuseEmptySelection(reader: StoreReader): void {
  const { activeFlockId } = reader.getSettings();
  const hasSelectableBird = reader
    .listRecords('birds')
    .some((bird) => bird.flockId === activeFlockId && isInCare(bird.status));
  if (hasSelectableBird) throw new Refusal('invalidInput', 'Choose at least one bird.', 'birdIds');
}

/** Refuses an unknown bird in `selection`, and moves later arrivals back to its date. */
export function applyBirdSelection(
  transaction: Transaction,
  selection: BirdSelection,
  previous: BirdSelection | undefined,
): void {
  const birds = selection.birdIds.map((id) => requireRecord(transaction, 'birds', id));
  const backdatedIds = listBackdatedBirds(birds, selection, previous).map((bird) => bird.id);
  backdateArrivals(transaction, backdatedIds, selection.date);
}
