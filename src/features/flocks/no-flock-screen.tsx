import Fence from 'lucide-react-native/icons/fence';
import type { ReactNode } from 'react';

import { DEFAULT_FLOCK_NAME } from '@/domain/schemas/flock';
import { addFlock } from '@/store/commands/flocks';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import type { ScreenHeaderProps } from '@/ui/screen-header';

import { useRunCommand } from '../common/use-run-command';

export function NoFlockPrompt(): ReactNode {
  const runCommand = useRunCommand();
  return (
    <EmptyState
      icon={Fence}
      title="No flock yet"
      message="A flock holds your birds and their eggs. You can rename it later."
      action={{
        label: `Create “${DEFAULT_FLOCK_NAME}”`,
        onPress: () => runCommand(addFlock, DEFAULT_FLOCK_NAME),
      }}
    />
  );
}

/** Replaces a screen that needs an active flock, after the last flock is deleted. */
export function NoFlockScreen(header: ScreenHeaderProps): ReactNode {
  return (
    <Screen {...header}>
      <NoFlockPrompt />
    </Screen>
  );
}
