import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import type { Option } from './options';
import { Text } from './text';
import { createStylesHook, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  /** A locked option shows a padlock, and still calls `onChange`. */
  options: readonly (Option<Value> & { isLocked?: boolean })[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.isLocked ? `${option.label}, locked` : option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Row gap="xs" justify="center" style={[styles.content, isSelected && styles.selected]}>
              <Text variant="strong" color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </Text>
              {option.isLocked && <Icon source={Lock} color="textMuted" size={14} />}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.notice,
    backgroundColor: colors.chip,
  },
  segment: { flexGrow: 1, padding: SPACING.xs },
  content: {
    minHeight: 40,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.chip,
  },
  selected: { backgroundColor: colors.card, borderColor: colors.inputBorder },
}));
