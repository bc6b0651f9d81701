import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { addDays, getYear } from '@/domain/dates';
import { MIN_DATE } from '@/domain/limits';
import { useIsCompactLayout } from '@/ui/breakpoints';
import { IconButton } from '@/ui/button';
import { DatePicker } from '@/ui/date-picker/date-picker';
import { formatDate } from '@/ui/format';
import { Text } from '@/ui/text';
import { createStylesHook, RADIUS, SPACING } from '@/ui/theme';
import { useToday } from '@/ui/use-today';

import { useSelectedDate } from './selected-date';

export function DayNavigator(): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const today = useToday();
  const { date, selectDate } = useSelectedDate();
  const dateStyle = getYear(date) === getYear(today) ? 'weekdayDayMonth' : 'dayMonthYear';
  return (
    <View style={styles.navigator}>
      <IconButton
        label="Previous day"
        icon={ChevronLeft}
        disabled={date <= MIN_DATE}
        onPress={() => selectDate(addDays(date, -1))}
        style={styles.arrow}
      />
      <DatePicker
        label="Choose a day"
        value={date}
        maxDate={today}
        onChange={selectDate}
        style={[styles.picker, isCompact && styles.compactPicker]}
      >
        <Text variant="label" align="center">
          {formatDate(date, dateStyle)}
        </Text>
      </DatePicker>
      <IconButton
        label="Next day"
        icon={ChevronRight}
        disabled={date >= today}
        onPress={() => selectDate(addDays(date, 1))}
        style={styles.arrow}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  navigator: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: RADIUS.full,
    backgroundColor: colors.chip,
  },
  // The date extends under the arrows' padding, so the navigator fits beside "Yesterday" at 320 dp.
  picker: {
    flexShrink: 1,
    minWidth: 80,
    marginHorizontal: -SPACING.sm,
    borderRadius: RADIUS.field,
  },
  compactPicker: { marginHorizontal: -SPACING.md },
  arrow: { zIndex: 1 },
}));
