import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { isLocalDate } from '@/domain/dates';

import { createStylesHook, TOUCH_TARGET_SIZE } from '../theme';
import type { PlatformPickerProps } from './platform-picker-props';

// The browser's input is transparent and covers `children`, so it receives every event.
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function PlatformPicker({ mode, onChange, ...props }: PlatformPickerProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, props.style, isFocused && styles.focused]}>
      {props.children}
      <input
        type={mode}
        aria-label={props.label}
        value={props.value ?? ''}
        min={props.minDate}
        max={props.maxDate}
        onChange={({ target }) => {
          const isComplete = mode === 'date' ? isLocalDate(target.value) : target.value !== '';
          if (isComplete) onChange(target.value);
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
