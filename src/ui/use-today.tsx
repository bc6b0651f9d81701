import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';

import { addDays, getToday, toInstant, type LocalDate } from '@/domain/dates';

/** Bounds how long a change of the clock or time zone can go unnoticed in the foreground. */
const MAX_REFRESH_INTERVAL_MS = 60_000;

const TodayContext = createContext<LocalDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleRefresh(): void {
      const nextMidnight = toInstant(addDays(getToday(), 1), '00:00');
      clearTimeout(timer);
      timer = setTimeout(
        refreshToday,
        Math.min(nextMidnight.getTime() - Date.now(), MAX_REFRESH_INTERVAL_MS),
      );
    }

    function refreshToday(): void {
      setToday(getToday());
      scheduleRefresh();
    }

    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the current local day. It updates at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  const today = use(TodayContext);
  if (!today) throw new Error('useToday requires a TodayProvider.');
  return today;
}
