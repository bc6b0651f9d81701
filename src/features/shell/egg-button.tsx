import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/services';
import { logEgg, undoLoggedEgg } from '@/store/commands/eggs';
import { EggShape } from '@/ui/egg-shape';
import { createStylesHook, RADIUS, SPACING, useColors } from '@/ui/theme';
import { createUndoToast, useToast } from '@/ui/toast';
import { Touchable } from '@/ui/touchable';

import { useRunCommand } from '../common/use-run-command';

const BUTTON_SIZE = 72;

export function EggButton(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();
  const runCommand = useRunCommand();
  const showToast = useToast();

  async function handlePress(): Promise<void> {
    haptics.playTap();
    const result = await runCommand(logEgg, undefined);
    if (!result.ok) return;
    const undoEgg = (): unknown => runCommand(undoLoggedEgg, result.value, 'Egg removed');
    showToast(createUndoToast(`Egg ${result.value.total} today`, undoEgg));
  }

  return (
    <View style={styles.ring}>
      <Touchable label="Log an egg" testID="egg-button" onPress={handlePress} style={styles.button}>
        <EggShape height={40} fill={colors.eggShell} stroke={colors.onPrimary} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    alignSelf: 'flex-start',
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
    boxShadow: '0 3px 12px rgba(0, 0, 0, 0.2)',
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
