import { isInCare } from '@/domain/birds';
import { Refusal } from '@/domain/refusal';

import type { StoreReader } from '../reader';

/** Refuses an empty `birdIds` field, unless the active flock has no bird to select. */
export function refuseEmptySelection(reader: StoreReader): void {
  const { activeFlockId } = reader.getSettings();
  const hasSelectableBird = reader
    .listRecords('birds')
    .some((bird) => bird.flockId === activeFlockId && isInCare(bird.status));
  if (hasSelectableBird) throw new Refusal('invalidInput', 'Choose at least one bird.', 'birdIds');
}
