import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Bird } from '@/domain/schemas/bird';
import { useStore } from '@/store/hooks';

/** Returns the bird that the route's `id` parameter names, as it was when the screen opened. */
export function useBirdSnapshot(): Bird | undefined {
  const store = useStore();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [bird] = useState(() => store.getRecord('birds', id));
  return bird;
}
