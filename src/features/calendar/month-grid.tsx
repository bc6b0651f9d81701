import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isInRange, type DateRange } from '@/domain/dates';
import { countEggs } from '@/domain/eggs';
import { listWeeks } from '@/domain/months';
import { useDays } from '@/store/hooks';
import { Card } from '@/ui/card';
import { getFirstWeekday } from '@/ui/first-weekday';
import { formatCount, formatDate } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';

import { DayCell, DayCellLegend } from './day-cell';

interface MonthGridProps {
  flockId: string;
  range: DateRange;
  awayPeriods: readonly DateRange[];
}

export function MonthGrid({ flockId, range, awayPeriods }: MonthGridProps): ReactNode {
  const days = useDays('eggDays', { flockId, range });
  const weeks = listWeeks(range, getFirstWeekday());
  const maxTotal = Math.max(1, ...days.map((day) => day.total));

  function renderCell(date: string): ReactNode {
    if (!isInRange(date, range)) return <Column key={date} fill />;
    const isAway = awayPeriods.some((period) => isInRange(date, period));
    return (
      <DayCell
        key={date}
        date={date}
        day={days.find((day) => day.date === date)}
        isAway={isAway}
        maxTotal={maxTotal}
      />
    );
  }

  return (
    <Card
      title={formatCount(countEggs(days), 'egg')}
      detail={`${formatCount(days.length, 'day')} logged`}
    >
      <Column gap="xs" style={styles.grid}>
        <Row aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <Column key={date} fill align="center">
              <Text variant="small">{formatDate(date, 'weekdayInitial')}</Text>
            </Column>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} align="stretch" style={styles.week}>
            {week.map(renderCell)}
          </Row>
        ))}
      </Column>
      <DayCellLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.md },
  // Adjacent cells give the widest touch targets.
  week: { gap: 0 },
});
