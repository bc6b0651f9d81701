import TrendingDown from 'lucide-react-native/icons/trending-down';

import { addDays, type LocalDate } from '@/domain/dates';
import { DROP_WINDOW_DAYS } from '@/domain/laying/drop';
import { setDeviceState } from '@/store/commands/settings';
import type { DeviceStateKey } from '@/store/device-state';
import { useDeviceState } from '@/store/hooks';
import type { NoticeProps } from '@/ui/notice';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { useRunCommand } from '../common/use-run-command';
import { describeDrop } from './drop-text';
import { useLayingDrop } from './use-laying-drop';

/** After this many days, both windows lie after the drop that was dismissed. */
const DISMISSAL_DAYS = 2 * DROP_WINDOW_DAYS;

const DISMISSALS_STATE: DeviceStateKey<{ flockId: string; expiresOn: LocalDate }[]> = {
  rowId: 'device/layingDropDismissals',
  defaultValue: [],
};

/** Links to the card on the Charts screen, which a dismissal does not hide. */
export function useLayingDropNotice(flockId: string): NoticeProps | null {
  const today = useToday();
  const openScreen = useOpenScreen();
  const runCommand = useRunCommand();
  const drop = useLayingDrop(flockId);
  const dismissals = useDeviceState(DISMISSALS_STATE).filter(({ expiresOn }) => expiresOn > today);
  if (!drop || dismissals.some((dismissal) => dismissal.flockId === flockId)) return null;

  function dismissNotice(): void {
    const value = [...dismissals, { flockId, expiresOn: addDays(today, DISMISSAL_DAYS) }];
    void runCommand(setDeviceState, { key: DISMISSALS_STATE, value });
  }

  return {
    icon: TrendingDown,
    title: 'Fewer eggs lately',
    message: describeDrop(drop),
    actions: [
      { label: 'Dismiss', onPress: dismissNotice },
      { label: 'See what changed', onPress: () => openScreen('/charts', '(records)') },
    ],
  };
}
