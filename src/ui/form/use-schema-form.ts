import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { useToday } from '../use-today';

/** Creates a form that `schema` validates. Its values are domain values, such as kg and minor units. */
export function useSchemaForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  const today = useToday();
  return useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    context: { today },
    defaultValues,
  });
}
