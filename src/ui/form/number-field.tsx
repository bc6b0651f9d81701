import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { catchRefusal } from '@/domain/refusal';

import { Row } from '../layout';
import { Text } from '../text';
import { Field, type FormFieldProps } from './field';
import { Input, useInputStyles } from './input';
import { COUNT_CODEC, type NumberCodec } from './number-codecs';

interface NumberFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Defaults to whole numbers. */
  codec?: NumberCodec;
  /** Shown after the input, such as "kg". */
  unit?: string;
}

interface TypedInput {
  text: string;
  /** Null for blank text. NaN, which every schema rejects, for text that does not parse. */
  value: number | null;
  parseError?: string;
}

function parseInput(text: string, codec: NumberCodec): TypedInput {
  if (text.trim() === '') return { text, value: null };
  const result = catchRefusal(() => codec.parseText(text));
  return result.ok
    ? { text, value: result.value }
    : { text, value: NaN, parseError: result.refusal.message };
}

export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  codec = COUNT_CODEC,
  unit,
}: NumberFieldProps<Values>): ReactNode {
  const styles = useInputStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedInput, setTypedInput] = useState<TypedInput | null>(null);
  // The typed text is shown until code sets the field to another value.
  const currentInput = typedInput && Object.is(typedInput.value, value) ? typedInput : null;
  const storedText = typeof value === 'number' ? codec.formatValue(value) : '';

  function handleChangeText(text: string): void {
    const input = parseInput(text, codec);
    setTypedInput(input);
    onChange(input.value);
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error && (currentInput?.parseError ?? fieldState.error.message)}
    >
      <Row gap="md">
        <Input
          ref={ref}
          label={label}
          value={currentInput?.text ?? storedText}
          keyboardType={codec.keyboardType}
          // The iOS number pads have no return key. This adds a Done button above them.
          returnKeyType="done"
          hasError={fieldState.invalid}
          onChangeText={handleChangeText}
          onBlur={onBlur}
          style={styles.fill}
        />
        {unit ? <Text color="textMuted">{unit}</Text> : null}
      </Row>
    </Field>
  );
}
