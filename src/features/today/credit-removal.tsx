import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Bird } from '@/domain/schemas/bird';
import type { EggDay } from '@/domain/schemas/egg-day';
import { removeCredit } from '@/store/commands/eggs';
import { formatCount } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextLink } from '@/ui/text-link';
import { SPACING } from '@/ui/theme';

import { BirdAvatar } from '../birds/bird-avatar';
import { useRunCommand } from '../common/use-run-command';

const LABEL = 'Take an egg back';

/** The equivalent of a long press on a hen's chip, for a keyboard, a switch or a single tap. */
export function CreditRemoval({ day, hens }: { day: EggDay; hens: readonly Bird[] }): ReactNode {
  const runCommand = useRunCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function removeBirdCredit({ id, name }: Bird): void {
    setIsSheetOpen(false);
    const creditKey = { flockId: day.flockId, date: day.date, birdId: id };
    void runCommand(removeCredit, creditKey, `Egg taken back from ${name}`);
  }

  function renderCreditedHen(bird: Bird): ReactNode {
    const creditCount = day.credits[bird.id];
    if (!creditCount) return null;
    return (
      <ListRow
        key={bird.id}
        leading={<BirdAvatar bird={bird} size={40} />}
        title={bird.name}
        subtitle={formatCount(creditCount, 'egg')}
        trailing={<Icon source={Minus} color="accent" />}
        onPress={() => removeBirdCredit(bird)}
      />
    );
  }

  return (
    <>
      <TextLink label={LABEL} onPress={() => setIsSheetOpen(true)} style={styles.link} />
      {isSheetOpen && (
        <Sheet title={LABEL} onClose={() => setIsSheetOpen(false)}>
          <Text variant="caption">
            It stays in the day’s total. You can also press and hold a hen.
          </Text>
          {hens.map(renderCreditedHen)}
        </Sheet>
      )}
    </>
  );
}

// The touch target overlaps the card's spacing, so the link is little taller than its text.
const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -SPACING.md },
});
