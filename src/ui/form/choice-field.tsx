import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip } from '../chip';
import { Row } from '../layout';
import type { Option } from '../options';
import { Field, type FormFieldProps } from './field';

type ChipOption<Value> = Option<Value> & { leading?: ReactNode };

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A radio group of chips. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

interface ChoiceFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: readonly ChipOption<string | null>[];
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChoiceChips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
