import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { getToday, toInstant, toLocalDate } from '@/domain/dates';
import { MIN_DATE } from '@/domain/limits';

import { Button } from '../button';
import { formatDate } from '../format';
import { Sheet } from '../sheet';
import { useColors } from '../theme';
import { Touchable } from '../touchable';
import type { DatePickerProps } from './date-picker-props';

export function DatePicker({
  label,
  value,
  maxDate,
  onChange,
  style,
  children,
}: DatePickerProps): ReactNode {
  const colors = useColors();
  // The selection in the iOS sheet, or null while the sheet is closed.
  const [pendingInstant, setPendingInstant] = useState<Date | null>(null);
  const bounds = {
    minimumDate: toInstant(MIN_DATE, '00:00'),
    maximumDate: maxDate ? toInstant(maxDate, '23:59') : undefined,
  };

  function confirmDate(instant: Date): void {
    setPendingInstant(null);
    onChange(toLocalDate(instant));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialInstant = toInstant(value ?? getToday());
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...bounds,
        mode: 'date',
        value: initialInstant,
        onValueChange: (_event, instant) => confirmDate(instant),
      });
    } else {
      setPendingInstant(initialInstant);
    }
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={value ? formatDate(value, 'full') : 'Not set'}
        onPress={openPicker}
        style={style}
      >
        {children}
      </Touchable>
      {pendingInstant && (
        <Sheet title={label} onClose={() => setPendingInstant(null)}>
          <DateTimePicker
            {...bounds}
            testID="native-date-picker"
            mode="date"
            display="inline"
            accentColor={colors.accent}
            value={pendingInstant}
            onValueChange={(_event, instant) => setPendingInstant(instant)}
            style={styles.picker}
          />
          <Button label="Done" onPress={() => confirmDate(pendingInstant)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
