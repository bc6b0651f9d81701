import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayOfMonth, type LocalDate } from '@/domain/dates';
import type { EggDay } from '@/domain/schemas/egg-day';
import { LegendItem } from '@/ui/chart/legend';
import { formatCount, formatDate } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { NoEntryMarker } from '@/ui/no-entry-marker';
import { MAX_DISPLAY_FONT_SCALE, Text } from '@/ui/text';
import { createStylesHook, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useToday } from '@/ui/use-today';

import { useSelectedDate } from '../today/selected-date';

const SPREAD_SYMBOL = '≈';
/** The highest tint at which text keeps a contrast of 4.5 in dark mode. */
const MAX_TINT_OPACITY = 0.4;
const AWAY_ICON = <Icon source={Luggage} color="textMuted" size={16} />;

interface DayCellProps {
  date: LocalDate;
  day: EggDay | undefined;
  isAway: boolean;
  maxTotal: number;
}

function describeDay({ day, isAway }: DayCellProps): string {
  if (!day) return isAway ? 'away' : 'no entry';
  return formatCount(day.total, 'egg') + (day.spreadFrom ? ', spread' : '');
}

function DayValue({ day, isAway }: DayCellProps): ReactNode {
  if (!day) return isAway ? AWAY_ICON : <NoEntryMarker />;
  const text = `${day.spreadFrom ? SPREAD_SYMBOL : ''}${day.total}`;
  return (
    <Text
      variant={text.length > 2 ? 'small' : 'heading'}
      color="text"
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

export function DayCell(props: DayCellProps): ReactNode {
  const { date, day, maxTotal } = props;
  const styles = useStyles();
  const today = useToday();
  const { openDate } = useSelectedDate();
  const isFuture = date > today;
  const tintOpacity = ((day?.total ?? 0) / maxTotal) * MAX_TINT_OPACITY;
  return (
    <Touchable
      label={`${formatDate(date, 'dayMonthYear')}: ${describeDay(props)}`}
      disabled={isFuture}
      onPress={() => openDate(date)}
      style={styles.cell}
    >
      <View style={[StyleSheet.absoluteFill, styles.tint, { opacity: tintOpacity }]} />
      {date === today && <View style={[StyleSheet.absoluteFill, styles.todayOutline]} />}
      <Text variant="small" color="text" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
        {getDayOfMonth(date)}
      </Text>
      <View style={styles.value}>{!isFuture && <DayValue {...props} />}</View>
    </Touchable>
  );
}

export function DayCellLegend(): ReactNode {
  return (
    <Row gap="lg" justify="center" wrap>
      <LegendItem label="No entry">
        <NoEntryMarker />
      </LegendItem>
      <LegendItem label="Away">{AWAY_ICON}</LegendItem>
      <Text variant="small">{SPREAD_SYMBOL} Spread</Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: SPACING.xs },
  tint: { marginHorizontal: 2, borderRadius: 12, backgroundColor: colors.primary },
  todayOutline: { marginHorizontal: 2, borderRadius: 12, borderWidth: 2, borderColor: colors.bar },
  value: { minHeight: 30, justifyContent: 'center' },
}));
