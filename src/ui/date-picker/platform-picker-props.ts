import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocalDate } from '@/domain/dates';

/** A control that shows `children` and opens the platform's date or time picker. */
export interface PlatformPickerProps {
  /** Values are `YYYY-MM-DD` in the mode `date`, and `HH:mm` in the mode `time`. */
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange(value: string): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
