import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Bird } from '@/domain/schemas/bird';
import { useServices } from '@/services/services';
import { addCreditedEgg, creditEgg, removeCredit } from '@/store/commands/eggs';
import { useStore } from '@/store/hooks';
import type { DayKey } from '@/store/transaction';
import { Chip } from '@/ui/chip';
import { formatCount } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';
import { useToast } from '@/ui/toast';

import { BirdAvatar } from '../birds/bird-avatar';
import { useRunCommand } from '../common/use-run-command';

interface HenChipProps extends DayKey {
  bird: Bird;
  creditCount: number;
  isWithdrawn: boolean;
}

/** The count and the plus icon are equally wide, so a credit does not move the other chips. */
const COUNT_WIDTH = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'removeCredit', label: 'Take one egg back' }];

export const HenChip = memo(function HenChip({
  bird,
  creditCount,
  isWithdrawn,
  ...dayKey
}: HenChipProps): ReactNode {
  const store = useStore();
  const runCommand = useRunCommand();
  const showToast = useToast();
  const { haptics } = useServices();
  const creditKey = { ...dayKey, birdId: bird.id };

  async function handleCredit(): Promise<void> {
    haptics.playTap();
    const result = await store.execute(creditEgg, creditKey);
    if (result.ok) return;
    const addEggAction = {
      label: `Add one for ${bird.name}`,
      onPress: () => runCommand(addCreditedEgg, creditKey, `Egg added for ${bird.name}`),
    };
    showToast({
      message: result.refusal.message,
      action: result.refusal.code === 'noUncreditedEgg' ? addEggAction : undefined,
    });
  }

  function handleRemoveCredit(): void {
    haptics.playTap();
    void runCommand(removeCredit, creditKey);
  }

  return (
    <Chip
      label={`${bird.name}, ${formatCount(creditCount, 'egg')}${isWithdrawn ? ', discard her eggs' : ''}`}
      accessibilityHint="Credits one egg"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      isSelected={creditCount > 0}
      leading={<BirdAvatar bird={bird} size={32} />}
      onPress={handleCredit}
      onLongPress={handleRemoveCredit}
      onAccessibilityAction={handleRemoveCredit}
      style={styles.chip}
    >
      <Text selectable={false}>{bird.name}</Text>
      {isWithdrawn && <Icon source={TriangleAlert} color="warning" size={16} />}
      {creditCount > 0 ? (
        <Text variant="strong" align="center" selectable={false} style={styles.count}>
          {creditCount}
        </Text>
      ) : (
        <Icon source={Plus} color="textMuted" size={COUNT_WIDTH} />
      )}
    </Chip>
  );
});

const styles = StyleSheet.create({
  chip: { gap: 6, paddingRight: SPACING.md },
  count: { flexShrink: 0, minWidth: COUNT_WIDTH },
});
