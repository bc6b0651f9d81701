import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Text } from './text';
import { createStylesHook, SPACING, TOUCH_TARGET_SIZE } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  isSelected?: boolean;
  /** An avatar or icon before the text. */
  leading?: ReactNode;
}

/**
 * Shows `children`, or `label` if there are none. With the role `radio` or `checkbox`,
 * a selected chip also shows a check mark.
 */
export function Chip({
  isSelected = false,
  leading,
  children,
  style,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isCheckable = props.role === 'radio' || props.role === 'checkbox';
  return (
    <Touchable
      aria-checked={isCheckable ? isSelected : undefined}
      style={[
        styles.chip,
        Boolean(leading) && styles.withLeading,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    >
      {leading}
      {children ?? <Text>{props.label}</Text>}
      {isCheckable && isSelected && <Icon source={Check} size={16} color="accent" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.chip,
    backgroundColor: colors.chip,
  },
  withLeading: { paddingLeft: 6 },
  selected: { borderColor: colors.bar },
}));
