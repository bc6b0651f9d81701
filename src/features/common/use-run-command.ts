import { useCallback } from 'react';

import type { Result } from '@/domain/refusal';
import { useStore } from '@/store/hooks';
import type { Command } from '@/store/open-store';
import { useToast } from '@/ui/toast';

type RunCommand = <Input, Output>(
  command: Command<Input, Output>,
  input: Input,
  savedMessage?: string,
) => Promise<Result<Output>>;

/** Like `store.execute`, with a toast for a refusal, and for `savedMessage` once the change is on disk. */
export function useRunCommand(): RunCommand {
  const store = useStore();
  const showToast = useToast();
  return useCallback(
    async (command, input, savedMessage) => {
      const result = await store.execute(command, input);
      const message = result.ok ? savedMessage : result.refusal.message;
      if (message) showToast({ message });
      return result;
    },
    [store, showToast],
  );
}
