import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getMonth, getYear, listYearsDescending } from '@/domain/dates';
import { MIN_DATE } from '@/domain/limits';
import { addMonths } from '@/domain/months';
import { IconButton } from '@/ui/button';
import { ChoiceChips } from '@/ui/form/choice-field';
import { formatDate } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import type { Option } from '@/ui/options';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useToday } from '@/ui/use-today';

interface MonthNavigatorProps {
  /** `YYYY-MM`. */
  month: string;
  onChange(month: string): void;
}

function listYearOptions(lastYear: number): Option<number>[] {
  const years = listYearsDescending(getYear(MIN_DATE), lastYear);
  return years.map((year) => ({ value: year, label: String(year) }));
}

export function MonthNavigator({ month, onChange }: MonthNavigatorProps): ReactNode {
  const currentMonth = getMonth(useToday());
  const [isYearSheetOpen, setIsYearSheetOpen] = useState(false);
  const title = formatDate(`${month}-01`, 'monthYear');

  function selectYear(year: number): void {
    const selectedMonth = addMonths(month, (year - getYear(month)) * 12);
    setIsYearSheetOpen(false);
    onChange(selectedMonth > currentMonth ? currentMonth : selectedMonth);
  }

  return (
    <Row justify="space-between">
      <IconButton
        label="Previous month"
        icon={ChevronLeft}
        isFilled
        disabled={month <= getMonth(MIN_DATE)}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        label={`${title}, choose a year`}
        onPress={() => setIsYearSheetOpen(true)}
        style={styles.title}
      >
        <Row gap="xs">
          <Text variant="heading" align="center">
            {title}
          </Text>
          <Icon source={ChevronDown} color="textMuted" size={18} />
        </Row>
      </Touchable>
      <IconButton
        label="Next month"
        icon={ChevronRight}
        isFilled
        disabled={month >= currentMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isYearSheetOpen && (
        <Sheet title="Choose a year" onClose={() => setIsYearSheetOpen(false)}>
          <ChoiceChips
            label="Year"
            options={listYearOptions(getYear(currentMonth))}
            value={getYear(month)}
            onChange={selectYear}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
