import { spreadCollection, undoSpread } from '@/store/commands/missed-days';
import type { DayKey } from '@/store/transaction';
import { createUndoToast, useToast } from '@/ui/toast';

import { useRunCommand } from '../common/use-run-command';

interface SpreadActions {
  applySpread(collectionKey: DayKey): Promise<void>;
  revertSpread(collectionKey: DayKey): Promise<void>;
}

export function useSpreadActions(): SpreadActions {
  const runCommand = useRunCommand();
  const showToast = useToast();

  async function revertSpread(collectionKey: DayKey): Promise<void> {
    await runCommand(undoSpread, collectionKey, 'Eggs moved back to the day you collected them');
  }

  async function applySpread(collectionKey: DayKey): Promise<void> {
    const result = await runCommand(spreadCollection, collectionKey);
    if (result.ok) showToast(createUndoToast('Eggs spread', () => revertSpread(collectionKey)));
  }

  return { applySpread, revertSpread };
}
