import type { ReactNode } from 'react';

import { wasFeedReplacedOn } from '@/domain/feed';
import type { FeedBag } from '@/domain/schemas/feed-bag';
import {
  finishFeedBag,
  replaceFeedBag,
  undoBagChange,
  type BagChange,
} from '@/store/commands/feed';
import type { Command } from '@/store/open-store';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { createUndoToast, useToast } from '@/ui/toast';
import { useToday } from '@/ui/use-today';

import { useRunCommand } from '../common/use-run-command';

export function OpenBagActions({
  bag,
  bags,
}: {
  bag: FeedBag;
  bags: readonly FeedBag[];
}): ReactNode {
  const runCommand = useRunCommand();
  const showToast = useToast();
  const wasReplacedToday = wasFeedReplacedOn(bag, bags, useToday());

  async function changeBag(command: Command<string, BagChange>, message: string): Promise<void> {
    const result = await runCommand(command, bag.id);
    if (!result.ok) return;
    const undoChange = (): unknown =>
      runCommand(undoBagChange, result.value, 'The bag is open again');
    showToast(createUndoToast(message, undoChange));
  }

  return (
    <Column gap="xs">
      <Button
        label={wasReplacedToday ? 'Fresh bag opened today' : 'Finished, open another like it'}
        variant="secondary"
        disabled={wasReplacedToday}
        onPress={() => changeBag(replaceFeedBag, 'Bag finished, new one opened')}
      />
      <Button
        label="Just mark it empty"
        variant="text"
        disabled={wasReplacedToday}
        onPress={() => changeBag(finishFeedBag, 'Bag finished')}
      />
    </Column>
  );
}
