import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field, type FormFieldProps } from './field';
import { Input, type InputProps } from './input';
import { SuggestionChips } from './suggestion-chips';

type TextFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Pick<InputProps, 'placeholder' | 'multiline' | 'autoCapitalize' | 'autoFocus'> & {
    /** Values offered as chips once the typed text matches them. Any other text is still accepted. */
    suggestions?: readonly string[];
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  suggestions = [],
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? '';

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        label={label}
        value={text}
        hasError={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <SuggestionChips suggestions={suggestions} text={text} onSelect={onChange} />
    </Field>
  );
}
