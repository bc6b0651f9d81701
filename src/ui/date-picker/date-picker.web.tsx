import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { isLocalDate } from '@/domain/dates';
import { MIN_DATE } from '@/domain/limits';

import { createStylesHook, TOUCH_TARGET_SIZE } from '../theme';
import type { DatePickerProps } from './date-picker-props';

// The browser's date input is transparent and covers `children`, so it receives every event.
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function DatePicker({ onChange, ...props }: DatePickerProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, props.style, isFocused && styles.focused]}>
      {props.children}
      <input
        type="date"
        aria-label={props.label}
        value={props.value ?? ''}
        min={MIN_DATE}
        max={props.maxDate}
        onChange={({ target }) => {
          if (isLocalDate(target.value)) onChange(target.value);
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.bar },
}));
