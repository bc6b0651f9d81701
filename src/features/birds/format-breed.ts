import type { Bird } from '@/domain/schemas/bird';
import { SPECIES_LABELS } from '@/domain/schemas/fields';
import { normalizeName } from '@/domain/text';

/** Formats "Marans", "Indian Runner duck" or "Quail". Returns null for a chicken with no breed. */
export function formatBreed({ breed, species }: Bird): string | null {
  if (species === 'chicken') return breed;
  const speciesLabel = SPECIES_LABELS[species];
  if (!breed) return speciesLabel;
  const namesSpecies = normalizeName(breed).includes(normalizeName(speciesLabel));
  return namesSpecies ? breed : `${breed} ${speciesLabel.toLowerCase()}`;
}
