import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import { getYear, getYearRange, type LocalDate } from '@/domain/dates';
import { useIsPremium, useStore, useStoreSelector } from '@/store/hooks';
import type { StoreReader } from '@/store/reader';
import { EmptyState } from '@/ui/empty-state';
import { ChoiceChips } from '@/ui/form/choice-field';
import type { Option } from '@/ui/options';
import { Screen } from '@/ui/screen';
import { useToday } from '@/ui/use-today';
import { YearPicker } from '@/ui/year-picker';

import { useOpenScreen } from '../common/use-open-screen';
import { useFlockOptions } from '../flocks/use-flock-options';
import { YearCardPreview } from './year-card-preview';

const TITLE = 'Year card';
const ALL_FLOCKS: Option<string | undefined> = { value: undefined, label: 'All flocks' };

function LockedScreen(): ReactNode {
  const openScreen = useOpenScreen();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={Lock}
        title="The year card comes with Premium"
        message="Your flock’s year as a picture to share with friends and family."
        action={{ label: 'Upgrade', onPress: () => openScreen('/upgrade') }}
      />
    </Screen>
  );
}

function hasEggsInYear(reader: StoreReader, year: number): boolean {
  return reader.listDays('eggDays', { range: getYearRange(year) }).some((day) => day.total > 0);
}

/** The previous year stays the default until the current one has an egg. */
function getDefaultYear(reader: StoreReader, today: LocalDate): number {
  const year = getYear(today);
  return !hasEggsInYear(reader, year) && hasEggsInYear(reader, year - 1) ? year - 1 : year;
}

function UnlockedScreen(): ReactNode {
  const store = useStore();
  const today = useToday();
  const flockOptions = useFlockOptions();
  const firstEggDate = useStoreSelector((store) => store.getFirstDate('eggDays'));
  const [year, setYear] = useState(() => getDefaultYear(store, today));
  const [selectedFlockId, setSelectedFlockId] = useState(ALL_FLOCKS.value);
  // The selected flock can be deleted in another tab.
  const flockId = flockOptions.find((option) => option.value === selectedFlockId)?.value;

  return (
    <Screen title={TITLE}>
      <YearPicker year={year} minYear={getYear(firstEggDate ?? today)} onChange={setYear} />
      {flockOptions.length > 1 && (
        <ChoiceChips
          label="Flock"
          options={[ALL_FLOCKS, ...flockOptions]}
          value={flockId}
          onChange={setSelectedFlockId}
        />
      )}
      <YearCardPreview year={year} flockId={flockId} />
    </Screen>
  );
}

export function YearCardScreen(): ReactNode {
  return useIsPremium() ? <UnlockedScreen /> : <LockedScreen />;
}
