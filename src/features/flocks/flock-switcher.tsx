import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import type { Flock } from '@/domain/schemas/flock';
import { selectFlock } from '@/store/commands/flocks';
import { Button } from '@/ui/button';
import { ChoiceChips } from '@/ui/form/choice-field';
import { Icon } from '@/ui/icon';
import { HeaderLink } from '@/ui/screen-header';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { useOpenScreen } from '../common/use-open-screen';
import { useRunCommand } from '../common/use-run-command';
import { useFlockOptions } from './use-flock-options';

export function FlockSwitcher({ activeFlock }: { activeFlock: Flock }): ReactNode {
  const flockOptions = useFlockOptions();
  const openScreen = useOpenScreen();
  const runCommand = useRunCommand();
  const [isOpen, setIsOpen] = useState(false);

  function switchFlock(flockId: string): void {
    setIsOpen(false);
    void runCommand(selectFlock, flockId);
  }

  function openFlockList(): void {
    setIsOpen(false);
    openScreen('/flocks');
  }

  return (
    <>
      <HeaderLink
        label={`${activeFlock.name}, switch flock`}
        testID="flock-switcher"
        onPress={() => setIsOpen(true)}
      >
        <Text variant="caption" numberOfLines={1}>
          {activeFlock.name}
        </Text>
        <Icon source={ChevronDown} color="textMuted" size={16} />
      </HeaderLink>
      {isOpen && (
        <Sheet title="Your flocks" onClose={() => setIsOpen(false)}>
          <ChoiceChips
            label="Active flock"
            options={flockOptions}
            value={activeFlock.id}
            onChange={switchFlock}
          />
          <Button label="Manage flocks" variant="secondary" onPress={openFlockList} />
        </Sheet>
      )}
    </>
  );
}
