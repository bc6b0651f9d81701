import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useIsStackedLayout } from './breakpoints';
import { Icon } from './icon';
import { Text } from './text';
import { createStylesHook, RADIUS, SPACING, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'accent',
  destructive: 'warning',
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isStacked = useIsStackedLayout();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isBusy && !isStacked && <Icon source={icon} color={color} size={18} />}
      <Text variant="strong" color={color} align="center">
        {props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  isFilled?: boolean;
}

export function IconButton({ icon, isFilled, style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.iconButton, isFilled && styles.secondary, style]} {...props}>
      <Icon source={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 18,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  iconButton: { alignItems: 'center', borderRadius: RADIUS.full },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.chip },
  text: { paddingHorizontal: SPACING.sm },
  destructive: { backgroundColor: colors.warningBackground },
}));
