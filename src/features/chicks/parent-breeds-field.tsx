import { useState, type ReactNode } from 'react';
import { useController, type FieldError, type FieldValues } from 'react-hook-form';

import type { Species } from '@/domain/schemas/fields';
import { Field, type FormFieldProps } from '@/ui/form/field';
import { Input } from '@/ui/form/input';
import { SuggestionChips } from '@/ui/form/suggestion-chips';
import { Column } from '@/ui/layout';

import { useBreedSuggestions } from '../birds/use-breed-suggestions';

type ParentBreedsFieldProps<Values extends FieldValues> = Pick<
  FormFieldProps<Values>,
  'control' | 'name'
> & { species: Species };

function isFilled(text: string): boolean {
  return text.trim() !== '';
}

/** Edits a list of breeds. There is always a blank input, and the form's value omits blank ones. */
export function ParentBreedsField<Values extends FieldValues>({
  control,
  name,
  species,
}: ParentBreedsFieldProps<Values>): ReactNode {
  const suggestions = useBreedSuggestions(species);
  const { field, fieldState } = useController({ control, name });
  const [typedTexts, setTypedTexts] = useState<string[]>(field.value);
  const texts = typedTexts.every(isFilled) ? [...typedTexts, ''] : typedTexts;
  // The error of an array field is a sparse array of its items' errors.
  const error = (fieldState.error as FieldError[] | undefined)?.find(Boolean);

  function setText(index: number, text: string): void {
    const updatedTexts = [...texts];
    updatedTexts[index] = text;
    setTypedTexts(updatedTexts);
    field.onChange(updatedTexts.filter(isFilled));
  }

  return (
    <Field label="Parent breeds" error={error?.message}>
      {texts.map((text, index) => (
        <Column key={index} gap="sm">
          <Input
            label={`Parent breed ${index + 1}`}
            placeholder={index === 0 ? 'If you know them' : 'Another breed'}
            autoCapitalize="words"
            value={text}
            onChangeText={(typedText) => setText(index, typedText)}
          />
          <SuggestionChips
            suggestions={suggestions}
            text={text}
            onSelect={(breed) => setText(index, breed)}
          />
        </Column>
      ))}
    </Field>
  );
}
