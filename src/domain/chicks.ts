import { MAX_LABEL_LENGTH } from './limits';
import type { ChickBatch } from './schemas/chicks';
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
