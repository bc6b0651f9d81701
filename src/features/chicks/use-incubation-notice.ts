import Egg from 'lucide-react-native/icons/egg';

import { findHatchingIncubation, getIncubationStage } from '@/domain/incubation';
import { useRecords } from '@/store/hooks';
import type { NoticeProps } from '@/ui/notice';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { formatCountdown, formatIncubationTitle } from './chick-text';

/** Returns a notice from lockdown until shortly after the expected hatch, for eggs of any flock. */
export function useIncubationNotice(): NoticeProps | null {
  const today = useToday();
  const openScreen = useOpenScreen();
  const incubation = findHatchingIncubation(useRecords('incubations'), today);
  if (!incubation) return null;

  const title = `${formatIncubationTitle(incubation)} due ${formatCountdown(incubation, today)}`;
  const path = `/incubation/${incubation.id}` as const;
  if (getIncubationStage(incubation, today) === 'lockdown') {
    return {
      icon: Egg,
      title,
      message: 'It’s lockdown: no more turning.',
      actions: [{ label: 'See the countdown', onPress: () => openScreen(path) }],
    };
  }
  return {
    icon: Egg,
    title,
    actions: [{ label: 'Record the hatch', onPress: () => openScreen(`${path}/hatch`) }],
  };
}
