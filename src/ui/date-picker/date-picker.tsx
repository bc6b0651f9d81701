import type { ReactNode } from 'react';

import { MIN_DATE } from '@/domain/limits';

import { PlatformPicker } from './platform-picker';
import type { PlatformPickerProps } from './platform-picker-props';

/** Picks a `LocalDate`. */
export function DatePicker(props: Omit<PlatformPickerProps, 'mode' | 'minDate'>): ReactNode {
  return <PlatformPicker mode="date" minDate={MIN_DATE} {...props} />;
}
