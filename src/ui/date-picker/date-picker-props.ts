import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocalDate } from '@/domain/dates';

/** A control that shows `children` and opens the platform's date picker. */
export interface DatePickerProps {
  label: string;
  value: LocalDate | null;
  maxDate?: LocalDate;
  onChange(date: LocalDate): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
