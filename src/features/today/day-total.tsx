import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { catchRefusal } from '@/domain/refusal';
import { parseDecimal } from '@/domain/decimal';
import { useServices } from '@/services/services';
import { adjustDayTotal, setDayTotal } from '@/store/commands/eggs';
import { useDay, useStore } from '@/store/hooks';
import type { DayKey } from '@/store/transaction';
import { IconButton } from '@/ui/button';
import { FieldError } from '@/ui/form/field';
import { Column, Row } from '@/ui/layout';
import { createStylesHook, DISPLAY_FONT, RADIUS } from '@/ui/theme';

import { useRunCommand } from '../common/use-run-command';

/** Typed text that is blank or was refused. It is shown only while the stored total is `total`. */
interface UnsavedInput {
  text: string;
  total: number;
  error?: string;
}

/** The stepper and number field. A valid number is saved as it is typed, so none can be left unsaved. */
export function DayTotal(dayKey: DayKey): ReactNode {
  const styles = useStyles();
  const store = useStore();
  const runCommand = useRunCommand();
  const { haptics } = useServices();
  const total = useDay('eggDays', dayKey.flockId, dayKey.date)?.total ?? 0;
  const [unsavedInput, setUnsavedInput] = useState<UnsavedInput | null>(null);
  if (unsavedInput && unsavedInput.total !== total) setUnsavedInput(null);
  const text = unsavedInput?.text ?? String(total);

  async function handleChangeText(typedText: string): Promise<void> {
    setUnsavedInput({ text: typedText, total });
    if (typedText.trim() === '') return;
    const parsed = catchRefusal(() => parseDecimal(typedText));
    const result = parsed.ok
      ? await store.execute(setDayTotal, { ...dayKey, total: parsed.value })
      : parsed;
    if (!result.ok) setUnsavedInput({ text: typedText, total, error: result.refusal.message });
  }

  function handleBlur(): void {
    if (!unsavedInput?.error) setUnsavedInput(null);
  }

  function stepTotal(delta: number): void {
    haptics.playTap();
    setUnsavedInput(null);
    void runCommand(adjustDayTotal, { ...dayKey, delta });
  }

  return (
    <Column gap="xs" align="center">
      <Row justify="center" style={styles.stepper}>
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
      {unsavedInput?.error ? (
        <FieldError message={`${unsavedInput.error} The total is still ${total}.`} />
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: { width: '100%', maxWidth: 290 },
  stepButton: { width: 56, height: 56 },
  total: {
    flex: 1,
    minWidth: 0,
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
