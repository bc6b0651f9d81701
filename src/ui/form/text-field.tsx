import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { normalizeName } from '@/domain/text';

import { Chip } from '../chip';
import { Row } from '../layout';
import { Field, type FormFieldProps } from './field';
import { Input, type InputProps } from './input';

const MAX_SUGGESTION_COUNT = 4;

type TextFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Pick<
    InputProps,
    'placeholder' | 'multiline' | 'autoCapitalize' | 'autoFocus' | 'onSubmitEditing'
  > & {
    /** Values offered as chips once the typed text matches them. Any other text is still accepted. */
    suggestions?: readonly string[];
  };

export function filterSuggestions(suggestions: readonly string[], text: string): string[] {
  const query = normalizeName(text);
  if (query === '' || suggestions.includes(text)) return [];
  return suggestions
    .filter((suggestion) => normalizeName(suggestion).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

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
  const matchingSuggestions = filterSuggestions(suggestions, text);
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
      {matchingSuggestions.length > 0 && (
        <Row wrap>
          {matchingSuggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </Row>
      )}
    </Field>
  );
}
