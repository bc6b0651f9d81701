import CalendarRange from 'lucide-react-native/icons/calendar-range';

import { previewSpread } from '@/store/commands/missed-days';
import { setDeviceState } from '@/store/commands/settings';
import type { DeviceStateKey } from '@/store/device-state';
import { useDeviceState, useStoreSelector } from '@/store/hooks';
import type { DayKey } from '@/store/transaction';
import { formatCount } from '@/ui/format';
import type { NoticeProps } from '@/ui/notice';

import { useRunCommand } from '../common/use-run-command';
import { useSpreadActions } from './use-spread-actions';

/** The `flockId/date` of the last collection whose offer the keeper declined. */
const DECLINED_SPREAD_STATE: DeviceStateKey<string> = {
  rowId: 'device/declinedSpread',
  defaultValue: '',
};

/** Offers to spread the day's eggs over the days without an entry before it. */
export function useSpreadNotice(dayKey: DayKey): NoticeProps | null {
  const runCommand = useRunCommand();
  const { applySpread } = useSpreadActions();
  const dayCount = useStoreSelector((store) => previewSpread(store, dayKey).length);
  const collectionId = `${dayKey.flockId}/${dayKey.date}`;
  const isDeclined = useDeviceState(DECLINED_SPREAD_STATE) === collectionId;
  if (dayCount === 0 || isDeclined) return null;

  return {
    icon: CalendarRange,
    title: `${formatCount(dayCount - 1, 'day')} without an entry`,
    message: `If these eggs built up in the nest, spread them over ${dayCount} days.`,
    actions: [
      {
        label: 'No thanks',
        onPress: () =>
          runCommand(setDeviceState, { key: DECLINED_SPREAD_STATE, value: collectionId }),
      },
      { label: 'Spread the eggs', onPress: () => applySpread(dayKey) },
    ],
  };
}
