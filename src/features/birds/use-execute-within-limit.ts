import { useStore } from '@/store/hooks';
import type { FlockStore } from '@/store/open-store';

import { useOpenScreen } from '../common/use-open-screen';

/**
 * Like `store.execute`, but a `birdLimit` refusal also opens Upgrade. The calling screen stays in
 * the stack below it, so a form keeps its values.
 */
export function useExecuteWithinLimit(): FlockStore['execute'] {
  const store = useStore();
  const openScreen = useOpenScreen();
  return async (command, input) => {
    const result = await store.execute(command, input);
    if (!result.ok && result.refusal.code === 'birdLimit') openScreen('/upgrade');
    return result;
  };
}
