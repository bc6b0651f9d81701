import { sumBy } from './collections';
import { isInRange, type LocalDate } from './dates';
import { MAX_LABEL_LENGTH } from './limits';
import { MAX_GRADUATED_BIRDS, type ChickBatch } from './schemas/chicks';
import type { Species } from './schemas/fields';
import { removeDuplicateNames } from './text';

export const CHICK_LABELS: Record<Species, string> = {
  chicken: 'Chick',
  duck: 'Duckling',
  quail: 'Quail chick',
  goose: 'Gosling',
  turkey: 'Poult',
  guineaFowl: 'Keet',
};

/** Returns the parents' breed if they share one, and otherwise the cross, as "Marans × Silkie". */
export function getOffspringBreed({ parentBreeds }: Pick<ChickBatch, 'parentBreeds'>): string {
  return removeDuplicateNames(parentBreeds).join(' × ').slice(0, MAX_LABEL_LENGTH);
}

/** Returns the name of the graduated bird at the zero-based `index`, as "Chick 1". */
export function getDefaultBirdName(species: Species, index: number): string {
  return `${CHICK_LABELS[species]} ${index + 1}`;
}

/** The brooding period includes both the hatch date and the graduation date. */
export function isBroodingOn(batch: ChickBatch, date: LocalDate): boolean {
  return isInRange(date, { start: batch.hatchDate, end: batch.graduatedAt ?? date });
}

export function countBroodingChicks(batches: readonly ChickBatch[]): number {
  const broodingBatches = batches.filter((batch) => batch.status === 'brooding');
  return sumBy(broodingBatches, (batch) => batch.currentCount);
}

/** Returns how many chicks of `batch` can be added as birds when it graduates. */
export function getMaxGraduateCount(batch: ChickBatch, birdCapacity: number): number {
  return Math.min(batch.currentCount, birdCapacity, MAX_GRADUATED_BIRDS);
}
