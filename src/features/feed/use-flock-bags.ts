import { useMemo } from 'react';

import { listFlockBags } from '@/domain/feed';
import type { FeedBag } from '@/domain/schemas/feed-bag';
import { useRecords } from '@/store/hooks';

/** Returns the bags of `flockId`, the most recently opened first. */
export function useFlockBags(flockId: string): readonly FeedBag[] {
  const bags = useRecords('feedBags');
  return useMemo(() => listFlockBags(bags, flockId), [bags, flockId]);
}
