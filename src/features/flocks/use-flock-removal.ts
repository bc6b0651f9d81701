import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';

import type { Result } from '@/domain/refusal';
import type { Flock } from '@/domain/schemas/flock';
import { deleteFlock, mergeFlocks } from '@/store/commands/flock-removal';
import { useConfirmation } from '@/ui/confirmation/confirmation-provider';

import { useRunCommand } from '../common/use-run-command';

interface FlockRemoval {
  confirmMerge(target: Flock): Promise<void>;
  /** `contents` describes the records that are deleted with the flock, if any. */
  confirmDeletion(contents: string | null): Promise<void>;
}

/** Each function asks for confirmation, removes `flock`, and returns to the list of flocks. */
export function useFlockRemoval(flock: Flock): FlockRemoval {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const requestConfirmation = useConfirmation();

  function closeOnSuccess(result: Result<void>): void {
    if (result.ok) navigation.dispatch(StackActions.popTo('flocks/index'));
  }

  return {
    async confirmMerge(target) {
      const isConfirmed = await requestConfirmation({
        title: `Merge ${flock.name} into ${target.name}?`,
        message: 'The two can’t be separated afterwards.',
        confirmLabel: 'Merge',
      });
      if (!isConfirmed) return;
      const merge = { sourceId: flock.id, targetId: target.id };
      closeOnSuccess(await runCommand(mergeFlocks, merge, `Merged into ${target.name}`));
    },

    async confirmDeletion(contents) {
      const isConfirmed = await requestConfirmation({
        title: `Delete ${flock.name}?`,
        message: contents
          ? `This also deletes ${contents}. It can’t be undone.`
          : 'It has no birds or records.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) closeOnSuccess(await runCommand(deleteFlock, flock.id, 'Flock deleted'));
    },
  };
}
