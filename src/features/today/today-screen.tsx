import type { ReactNode } from 'react';

import { addDays, type LocalDate } from '@/domain/dates';
import { useActiveFlock } from '@/store/hooks';
import { Card } from '@/ui/card';
import { DeferredMount } from '@/ui/deferred-mount';
import { formatDate } from '@/ui/format';
import { Screen } from '@/ui/screen';
import { useToday } from '@/ui/use-today';

import { SpreadLine } from '../calendar/spread-line';
import { FlockSwitcher } from '../flocks/flock-switcher';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { WeatherLine } from '../weather/weather-line';
import { WithdrawalNotice } from '../withdrawal/withdrawal-notice';
import { CreditsCard } from './credits-card';
import { DayNavigator } from './day-navigator';
import { DayTotal } from './day-total';
import { EggRow } from './egg-row';
import { useSelectedDate } from './selected-date';
import { TodayNotice } from './today-notice';
import { WeekCard } from './week-card';

function getDayTitle(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : formatDate(date, 'dayMonth');
}

export function TodayScreen(): ReactNode {
  const flock = useActiveFlock();
  const today = useToday();
  const { date } = useSelectedDate();
  if (!flock) return <NoFlockScreen title="Today" navigationControl={null} />;

  const dayKey = { flockId: flock.id, date };
  return (
    <Screen
      title={getDayTitle(date, today)}
      navigationControl={<FlockSwitcher activeFlock={flock} />}
      action={<DayNavigator />}
    >
      <WithdrawalNotice {...dayKey} />
      <Card>
        <DayTotal key={`${flock.id}/${date}`} {...dayKey} />
        <EggRow {...dayKey} />
        <SpreadLine {...dayKey} />
        <WeatherLine {...dayKey} />
      </Card>
      <DeferredMount>
        <CreditsCard {...dayKey} />
        <TodayNotice {...dayKey}>
          <WeekCard flockId={flock.id} />
        </TodayNotice>
      </DeferredMount>
    </Screen>
  );
}
