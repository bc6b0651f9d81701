import type { ReactNode } from 'react';

import { getYear } from '@/domain/dates';

import { Pager } from './pager';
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
    <Pager itemName="year" value={year} min={minYear} max={currentYear} onChange={onChange}>
      <Text variant="strong" align="center">
        {year}
      </Text>
    </Pager>
  );
}
