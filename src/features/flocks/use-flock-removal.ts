import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { Flock } from '@/domain/schemas/flock';
import { deleteFlock, mergeFlocks } from '@/store/commands/flock-removal';
import type { Command } from '@/store/open-store';
import { useConfirmation } from '@/ui/confirmation/confirmation-provider';

import { useRunCommand } from '../common/use-run-command';

interface FlockRemoval {
  /** True from the confirmation until the screen closes or the removal is refused. */
  isRemoving: boolean;
  confirmMerge(target: Flock): Promise<void>;
  /** `contents` describes the records that are deleted with the flock, if any. */
  confirmDeletion(contents: string | null): Promise<void>;
}

/** Each function asks for confirmation, removes `flock`, and returns to the list of flocks. */
export function useFlockRemoval(flock: Flock): FlockRemoval {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const requestConfirmation = useConfirmation();
  const [isRemoving, setIsRemoving] = useState(false);

  async function runRemoval<Input>(
    command: Command<Input, void>,
    input: Input,
    savedMessage: string,
  ): Promise<void> {
    setIsRemoving(true);
    const result = await runCommand(command, input, savedMessage);
    if (result.ok) navigation.dispatch(StackActions.popTo('flocks/index'));
    else setIsRemoving(false);
  }

  return {
    isRemoving,

    async confirmMerge(target) {
      const isConfirmed = await requestConfirmation({
        title: `Merge ${flock.name} into ${target.name}?`,
        message: 'The two can’t be separated afterwards.',
        confirmLabel: 'Merge',
      });
      if (!isConfirmed) return;
      const merge = { sourceId: flock.id, targetId: target.id };
      await runRemoval(mergeFlocks, merge, `Merged into ${target.name}`);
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
      if (isConfirmed) await runRemoval(deleteFlock, flock.id, 'Flock deleted');
    },
  };
}
