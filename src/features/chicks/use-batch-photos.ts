import { compareDates } from '@/domain/dates';
import type { ChickPhoto } from '@/domain/schemas/chicks';
import { useRecords } from '@/store/hooks';

/** Returns the photos of the batch, newest first. */
export function useBatchPhotos(batchId: string): ChickPhoto[] {
  return useRecords('chickPhotos')
    .filter((photo) => photo.batchId === batchId)
    .sort((first, second) => compareDates(first.takenOn, second.takenOn))
    .reverse();
}
