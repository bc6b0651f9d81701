import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { useServices } from '@/services/services';
import { adjustDayTotal } from '@/store/commands/eggs';
import type { DayKey } from '@/store/transaction';
import { IconButton } from '@/ui/button';
import { FieldError } from '@/ui/form/field';
import { Column, Row } from '@/ui/layout';
import { createStylesHook, DISPLAY_FONT, RADIUS } from '@/ui/theme';

import { useRunCommand } from '../common/use-run-command';
import { useTotalInput } from './use-total-input';

/** The stepper and number field. */
export function DayTotal(dayKey: DayKey): ReactNode {
  const styles = useStyles();
  const runCommand = useRunCommand();
  const { haptics } = useServices();
  const { total, text, error, handleChangeText, handleBlur } = useTotalInput(dayKey);

  function stepTotal(delta: number): void {
    haptics.playTap();
    void runCommand(adjustDayTotal, { ...dayKey, delta });
  }

  return (
    <Column gap="xs" align="center">
      <Row justify="center" wrap style={styles.stepper}>
        <IconButton
          label="Decrease total"
          icon={Minus}
          isFilled
          disabled={total === 0}
          onPress={() => stepTotal(-1)}
          style={styles.stepButton}
        />
        <TextInput
          testID="day-total"
          aria-label="Eggs on this day"
          value={text}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          allowFontScaling={false}
          onChangeText={handleChangeText}
          onBlur={handleBlur}
          style={[styles.total, text.length > 2 && styles.longTotal]}
        />
        <IconButton
          label="Increase total"
          icon={Plus}
          isFilled
          onPress={() => stepTotal(1)}
          style={styles.stepButton}
        />
      </Row>
      {error ? <FieldError message={`${error} The total is still ${total}.`} /> : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: { width: '100%', maxWidth: 290 },
  stepButton: { width: 56, height: 56 },
  total: {
    flex: 1,
    minWidth: 104,
    height: 100,
    padding: 0,
    borderRadius: RADIUS.field,
    fontFamily: DISPLAY_FONT,
    fontSize: 80,
    textAlign: 'center',
    color: colors.text,
    outlineColor: colors.bar,
  },
  longTotal: { fontSize: 48 },
}));
