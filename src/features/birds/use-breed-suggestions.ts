import { useMemo } from 'react';

import { listBreedSuggestions } from '@/domain/breeds';
import type { Species } from '@/domain/schemas/fields';
import { useRecords } from '@/store/hooks';

/** Returns the breeds of the keeper's own birds of `species`, followed by its common breeds. */
export function useBreedSuggestions(species: Species): readonly string[] {
  const birds = useRecords('birds');
  return useMemo(() => {
    const usedBreeds = birds
      .filter((bird) => bird.species === species)
      .flatMap((bird) => bird.breed ?? []);
    return listBreedSuggestions(species, usedBreeds);
  }, [birds, species]);
}
