import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';

import { Row } from '../layout';
import { Text } from '../text';
import { TOUCH_TARGET_SIZE, useColors } from '../theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  // react-native-web takes the thumb color of the on state from a prop of its own.
  const webProps = Platform.select({ web: { activeThumbColor: colors.eggShell } });
  return (
    <Row gap="md">
      {/* The label extends the touch target of the switch, which is the accessible control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Pressable>
      <Switch
        {...webProps}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.inputBorder, true: colors.bar }}
        thumbColor={colors.eggShell}
        style={styles.control}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  control: Platform.select({ web: { width: 52, height: 28 }, default: {} }),
});
