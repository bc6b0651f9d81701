import type { CareRecords } from '@/domain/care-history';
import { CHICK_LABELS } from '@/domain/chicks';
import type { ChickBatch } from '@/domain/schemas/chicks';
import { joinWithAnd } from '@/domain/text';
import { formatDate } from '@/ui/format';

export const NO_RECIPIENT_TEXT = 'No bird named';
export const MAX_LISTED_NAME_COUNT = 5;

/** The birds and chick batches that a health event or vaccination covers. */
export interface Recipients {
  birdIds: readonly string[];
  chickBatchIds?: readonly string[];
}

export function getBatchName(batch: ChickBatch): string {
  return `${CHICK_LABELS[batch.species]}s hatched ${formatDate(batch.hatchDate)}`;
}

export function listRecipientNames(
  { birdIds, chickBatchIds = [] }: Recipients,
  { birds, chickBatches }: CareRecords,
): string[] {
  return [
    ...birds.filter((bird) => birdIds.includes(bird.id)).map((bird) => bird.name),
    ...chickBatches.filter((batch) => chickBatchIds.includes(batch.id)).map(getBatchName),
  ];
}

/** Joins `names`, and shortens a long list to "A, B, C, D and 21 others". */
export function abbreviateNames(names: readonly string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return joinWithAnd(names);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return joinWithAnd([...listedNames, `${names.length - listedNames.length} others`]);
}

export function describeRecipients(recipients: Recipients, records: CareRecords): string {
  return abbreviateNames(listRecipientNames(recipients, records)) || NO_RECIPIENT_TEXT;
}
