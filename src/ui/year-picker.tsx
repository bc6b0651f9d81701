import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { getYear } from '@/domain/dates';

import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { useToday } from './use-today';

interface YearPickerProps {
  year: number;
  minYear: number;
  onChange(year: number): void;
}

/** Steps through the years from `minYear` to the current one. */
export function YearPicker({ year, minYear, onChange }: YearPickerProps): ReactNode {
  const currentYear = getYear(useToday());
  return (
    <Row gap="xs" justify="space-between">
      <IconButton
        label="Previous year"
        icon={ChevronLeft}
        disabled={year <= minYear}
        onPress={() => onChange(year - 1)}
      />
      <Text variant="heading" aria-live="polite">
        {year}
      </Text>
      <IconButton
        label="Next year"
        icon={ChevronRight}
        disabled={year >= currentYear}
        onPress={() => onChange(year + 1)}
      />
    </Row>
  );
}
