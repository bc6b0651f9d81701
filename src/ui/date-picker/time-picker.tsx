import type { ReactNode } from 'react';

import { PlatformPicker } from './platform-picker';
import type { PlatformPickerProps } from './platform-picker-props';

/** Picks a time of day as `HH:mm`. */
export function TimePicker(
  props: Omit<PlatformPickerProps, 'mode' | 'minDate' | 'maxDate'>,
): ReactNode {
  return <PlatformPicker mode="time" {...props} />;
}
