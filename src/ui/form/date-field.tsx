import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { LocalDate } from '@/domain/dates';

import { IconButton } from '../button';
import { DatePicker } from '../date-picker/date-picker';
import { formatDate } from '../format';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { useToday } from '../use-today';
import { Field, type FormFieldProps } from './field';
import { useInputStyles } from './input';

interface DateFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Adds a button that sets the value to null. */
  isOptional?: boolean;
  allowsFuture?: boolean;
  /** Shown while the value is null. */
  placeholder?: string;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  allowsFuture,
  placeholder = 'Not set',
}: DateFieldProps<Values>): ReactNode {
  const styles = useInputStyles();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const date: LocalDate | null = field.value ?? null;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <DatePicker
          label={label}
          value={date}
          maxDate={allowsFuture ? undefined : today}
          onChange={field.onChange}
          style={[styles.box, styles.fill, fieldState.invalid && styles.invalid]}
        >
          <Row justify="space-between">
            <Text color={date ? 'text' : 'textMuted'}>
              {date ? formatDate(date, 'dayMonthYear') : placeholder}
            </Text>
            <Icon source={Calendar} color="textMuted" size={18} />
          </Row>
        </DatePicker>
        {isOptional && date !== null && (
          <IconButton
            label={`Clear ${label.toLowerCase()}`}
            icon={X}
            isFilled
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
