import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { useToday } from '../use-today';
import { SHOULD_FOCUS_ERROR } from './error-scroll-area';

/** Creates a form that `schema` validates. Its values are domain values, such as kg and minor units. */
export function useSchemaForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  const today = useToday();
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    context: { today },
    defaultValues,
    shouldFocusError: SHOULD_FOCUS_ERROR,
  });

  // react-hook-form revalidates only the changed field, but a rule can span two, as a low and a high do.
  const { subscribe, trigger, formState } = form;
  const hasErrors = Object.keys(formState.errors).length > 0;
  useEffect(() => {
    if (!hasErrors) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        if (type === 'change') void trigger();
      },
    });
  }, [hasErrors, subscribe, trigger]);

  return form;
}
