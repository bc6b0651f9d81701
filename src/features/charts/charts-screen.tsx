import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment, useState, type ReactNode } from 'react';

import { getYear } from '@/domain/dates';
import { DAYS_PER_WEEK } from '@/domain/months';
import { DebouncedStoreUpdates } from '@/store/debounced-store-updates';
import { useActiveFlock, useIsPremium, useStoreSelector } from '@/store/hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListCard } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { useSelectedDate } from '../today/selected-date';
import { MONTH_DAYS, YEAR_DAYS } from './chart-period';
import { PeriodCards } from './period-cards';
import { SummaryCard } from './summary-card';
import { YearComparisonCard } from './year-comparison-card';
import { YearHeatMapCard } from './year-heat-map-card';

function NoEggsState(): ReactNode {
  const today = useToday();
  const { openDate } = useSelectedDate();
  return (
    <EmptyState
      icon={ChartColumn}
      title="No eggs logged yet"
      message="Tap the egg button for each egg you collect, and your charts will grow from there."
      action={{ label: 'Count today’s eggs', onPress: () => openDate(today) }}
    />
  );
}

export function ChartsScreen(): ReactNode {
  const flock = useActiveFlock();
  const isPremium = useIsPremium();
  const openScreen = useOpenScreen();
  const firstDate = useStoreSelector((store) => store.getFirstDate('eggDays', flock?.id));
  const [requestedDayCount, setRequestedDayCount] = useState(MONTH_DAYS);
  if (!flock) return <NoFlockScreen title="Charts" />;

  const maxDayCount = isPremium ? YEAR_DAYS : MONTH_DAYS;
  const dayCount = Math.min(requestedDayCount, maxDayCount);

  function selectDayCount(selectedDayCount: number): void {
    if (selectedDayCount > maxDayCount) openScreen('/upgrade');
    else setRequestedDayCount(selectedDayCount);
  }

  return (
    <Screen
      title="Charts"
      action={
        <Button
          label="Calendar"
          icon={CalendarDays}
          variant="secondary"
          onPress={() => openScreen('/calendar')}
        />
      }
    >
      <SegmentedControl
        label="Range"
        options={[
          { value: DAYS_PER_WEEK, label: '7 d' },
          { value: MONTH_DAYS, label: '30 d' },
          { value: YEAR_DAYS, label: '1 y', isLocked: !isPremium },
        ]}
        value={dayCount}
        onChange={selectDayCount}
      />
      {firstDate ? <SummaryCard flockId={flock.id} dayCount={dayCount} /> : <NoEggsState />}
      <DebouncedStoreUpdates>
        {firstDate && <PeriodCards flockId={flock.id} dayCount={dayCount} />}
        {firstDate && dayCount === YEAR_DAYS && (
          <Fragment key={`${flock.id}/${firstDate}`}>
            <YearComparisonCard flockId={flock.id} firstYear={getYear(firstDate)} />
            <YearHeatMapCard flockId={flock.id} firstYear={getYear(firstDate)} />
          </Fragment>
        )}
      </DebouncedStoreUpdates>
      {firstDate && !isPremium && (
        <ListCard
          icon={Lock}
          title="See the seasons"
          subtitle="Premium adds a year of laying, this year against earlier ones and a heat map."
          onPress={() => openScreen('/upgrade')}
        />
      )}
    </Screen>
  );
}
