import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Result } from '@/domain/refusal';

import { useToast } from '../toast';
import { SHOULD_FOCUS_ERROR } from './error-scroll-area';

/** Resolves when `values` are on disk or refused. Null means that the keeper cancelled the save. */
export type SaveHandler<Values> = (values: Values) => Promise<Result<unknown> | null>;

/**
 * Returns a submit function that validates `form`, calls `onSave` and shows any refusal.
 * It ignores calls while a save is pending and after one has succeeded.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSave: SaveHandler<Values>,
  onSaved: () => void,
): () => Promise<void> {
  const showToast = useToast();
  const statusRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  async function saveValues(values: Values): Promise<void> {
    const result = await onSave(values);
    if (!result) return;
    if (result.ok) {
      statusRef.current = 'saved';
      onSaved();
      return;
    }
    const { field, message } = result.refusal;
    if (field && field in values) {
      form.setError(field as Path<Values>, { message }, { shouldFocus: SHOULD_FOCUS_ERROR });
      reportInvalidFields();
    } else {
      showToast({ message });
    }
  }

  function reportInvalidFields(): void {
    showToast({ message: 'Not saved yet. Check the marked fields.' });
  }

  return async function submitForm() {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'saving';
    Keyboard.dismiss();
    try {
      await form.handleSubmit(saveValues, reportInvalidFields)();
    } finally {
      if (statusRef.current === 'saving') statusRef.current = 'editing';
    }
  };
}
