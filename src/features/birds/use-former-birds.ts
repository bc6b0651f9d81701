import { isInCare } from '@/domain/birds';
import type { Bird } from '@/domain/schemas/bird';
import { useSettings } from '@/store/hooks';

import { useFlockRecords } from '../common/use-flock-records';

/** Returns the sold, missing and deceased birds of the active flock. */
export function useFormerBirds(): Bird[] {
  const birds = useFlockRecords('birds', useSettings().activeFlockId);
  return birds.filter((bird) => !isInCare(bird.status));
}
