import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { getToday, toInstant, toLocalDate } from '@/domain/dates';

import { Button } from '../button';
import { formatDate } from '../format';
import { formatTime } from '../format-time';
import { Sheet } from '../sheet';
import { useColors } from '../theme';
import { Touchable } from '../touchable';
import type { PlatformPickerProps } from './platform-picker-props';

/** Converts between the values of a mode and the instants that the native picker uses. */
interface ValueCodec {
  toInstant(value: string): Date;
  fromInstant(instant: Date): string;
  formatValue(value: string): string;
}

const CODECS: Record<PlatformPickerProps['mode'], ValueCodec> = {
  date: { toInstant, fromInstant: toLocalDate, formatValue: (date) => formatDate(date, 'full') },
  time: {
    toInstant: (time) => toInstant(getToday(), time),
    fromInstant: (instant) => lightFormat(instant, 'HH:mm'),
    formatValue: formatTime,
  },
};

export function PlatformPicker({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onChange,
  style,
  children,
}: PlatformPickerProps): ReactNode {
  const colors = useColors();
  // The selection in the iOS sheet, or null while the sheet is closed.
  const [pendingInstant, setPendingInstant] = useState<Date | null>(null);
  const codec = CODECS[mode];
  const pickerOptions = {
    mode,
    minimumDate: minDate ? toInstant(minDate, '00:00') : undefined,
    maximumDate: maxDate ? toInstant(maxDate, '23:59') : undefined,
  };

  function confirmInstant(instant: Date): void {
    setPendingInstant(null);
    onChange(codec.fromInstant(instant));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialInstant = value ? codec.toInstant(value) : toInstant(getToday());
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerOptions,
        value: initialInstant,
        onValueChange: (_event, instant) => confirmInstant(instant),
      });
    } else {
      setPendingInstant(initialInstant);
    }
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={value ? codec.formatValue(value) : 'Not set'}
        onPress={openPicker}
        style={style}
      >
        {children}
      </Touchable>
      {pendingInstant && (
        <Sheet title={label} onClose={() => setPendingInstant(null)}>
          <DateTimePicker
            {...pickerOptions}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={colors.accent}
            value={pendingInstant}
            onValueChange={(_event, instant) => setPendingInstant(instant)}
            style={styles.picker}
          />
          <Button label="Done" onPress={() => confirmInstant(pendingInstant)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
