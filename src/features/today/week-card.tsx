import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getTrailingRange, listDates, type LocalDate } from '@/domain/dates';
import { countEggs } from '@/domain/eggs';
import { DAYS_PER_WEEK } from '@/domain/months';
import { useDays } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatCount, formatDate } from '@/ui/format';
import { NoEntryMarker } from '@/ui/no-entry-marker';
import { Text } from '@/ui/text';
import { createStylesHook, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { useSelectedDate } from './selected-date';

const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 3;

interface DayBarProps {
  date: LocalDate;
  /** Undefined for a day with no entry. */
  total: number | undefined;
  maxTotal: number;
}

const DayBar = memo(function DayBar({ date, total, maxTotal }: DayBarProps): ReactNode {
  const styles = useStyles();
  const { date: selectedDate, selectDate } = useSelectedDate();
  const isSelected = date === selectedDate;
  const description = total === undefined ? 'no entry' : formatCount(total, 'egg');
  return (
    <Touchable
      label={`${formatDate(date, 'weekdayDayMonth')}: ${description}`}
      onPress={() => selectDate(date)}
      style={styles.day}
    >
      {total === undefined ? (
        <NoEntryMarker />
      ) : (
        <>
          <Text variant="small">{total}</Text>
          <View
            style={[
              styles.bar,
              { height: Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * MAX_BAR_HEIGHT) },
            ]}
          />
        </>
      )}
      <Text
        variant="small"
        color={isSelected ? 'accent' : 'textMuted'}
        style={isSelected && styles.selectedWeekday}
      >
        {formatDate(date, 'weekdayInitial')}
      </Text>
    </Touchable>
  );
});

export function WeekCard({ flockId }: { flockId: string }): ReactNode {
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const range = getTrailingRange(useToday(), DAYS_PER_WEEK);
  const days = useDays('eggDays', { flockId, range });
  const maxTotal = Math.max(1, ...days.map((day) => day.total));
  return (
    <Card title="Last 7 days" detail={formatCount(countEggs(days), 'egg')}>
      <View style={styles.week}>
        {listDates(range).map((date) => (
          <DayBar
            key={date}
            date={date}
            total={days.find((day) => day.date === date)?.total}
            maxTotal={maxTotal}
          />
        ))}
      </View>
      <Button
        label="Calendar"
        variant="text"
        icon={CalendarDays}
        onPress={() => openScreen('/calendar')}
        style={styles.calendarLink}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  calendarLink: { marginVertical: -SPACING.md },
  week: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  bar: { width: '62%', maxWidth: 40, borderRadius: 8, backgroundColor: colors.bar },
  selectedWeekday: { fontWeight: '700', textDecorationLine: 'underline' },
}));
