import { useNavigationContainerRef } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import {
  createContext,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { getToday, type LocalDate } from '@/domain/dates';
import { MIN_DATE } from '@/domain/limits';
import { useToday } from '@/ui/use-today';

interface SelectedDate {
  /** The day that the Today screen shows. */
  date: LocalDate;
  /** Ignores a date in the future or before `MIN_DATE`. */
  selectDate(date: LocalDate): void;
  /** Selects `date` and navigates to the Today screen. */
  openDate(date: LocalDate): void;
}

const SelectedDateContext = createContext<SelectedDate | null>(null);

export function SelectedDateProvider({ children }: PropsWithChildren): ReactNode {
  const today = useToday();
  const navigation = useNavigationContainerRef();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });

  const value = useMemo<SelectedDate>(() => {
    function selectDate(date: LocalDate): void {
      // A notification tap can arrive before `today` has been refreshed after midnight.
      const currentDate = getToday();
      if (date >= MIN_DATE && date <= currentDate) setSelection({ date, selectedOn: currentDate });
    }
    return {
      // A selection expires at midnight, so the app always starts a day on that day.
      date: selection.selectedOn === today ? selection.date : today,
      selectDate,
      openDate(date) {
        selectDate(date);
        // A tap that launches the app arrives before the navigator is ready, and Today opens first.
        if (!navigation.isReady()) return;
        // `router.dismissTo` cannot switch tabs.
        navigation.dispatch(CommonActions.navigate('(today)', { screen: 'index', pop: true }));
      },
    };
  }, [navigation, selection, today]);

  return <SelectedDateContext value={value}>{children}</SelectedDateContext>;
}

export function useSelectedDate(): SelectedDate {
  const selectedDate = use(SelectedDateContext);
  if (!selectedDate) throw new Error('useSelectedDate requires a SelectedDateProvider.');
  return selectedDate;
}
