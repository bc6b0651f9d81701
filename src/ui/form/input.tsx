import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../theme';

export interface InputProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, hasError, style, ...props }: InputProps): ReactNode {
  const styles = useInputStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export const useInputStyles = createStylesHook((colors) => ({
  box: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    outlineColor: colors.bar,
  },
  text: { fontSize: 16, color: colors.text },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.warning },
  fill: { flex: 1 },
}));
