import { useState, type ReactNode } from 'react';

import { getMonth, hasOverlap } from '@/domain/dates';
import { getMonthRange } from '@/domain/months';
import { useActiveFlock } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';

import { useFlockRecords } from '../common/use-flock-records';
import { useOpenScreen } from '../common/use-open-screen';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { useSelectedDate } from '../today/selected-date';
import { AwayPeriodsCard } from './away-periods-card';
import { MonthGrid } from './month-grid';
import { MonthNavigator } from './month-navigator';
import { SpreadOffersCard } from './spread-offers-card';

export function CalendarScreen(): ReactNode {
  const flock = useActiveFlock();
  const openScreen = useOpenScreen();
  const { date } = useSelectedDate();
  const [month, setMonth] = useState(getMonth(date));
  const range = getMonthRange(month);
  const awayPeriods = useFlockRecords('awayPeriods', flock?.id).filter((period) =>
    hasOverlap(period, range),
  );
  if (!flock) return <NoFlockScreen title="Calendar" />;

  return (
    <Screen
      title="Calendar"
      action={<Button label="Mark days" onPress={() => openScreen('/day-range/new')} />}
    >
      <MonthNavigator month={month} onChange={setMonth} />
      <MonthGrid flockId={flock.id} range={range} awayPeriods={awayPeriods} />
      <AwayPeriodsCard awayPeriods={awayPeriods} />
      <SpreadOffersCard flockId={flock.id} range={range} />
    </Screen>
  );
}
