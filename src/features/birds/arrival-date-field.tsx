import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateField } from '@/ui/form/date-field';
import type { FormFieldProps } from '@/ui/form/field';

export function ArrivalDateField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
): ReactNode {
  return (
    <DateField
      {...props}
      label="Arrival date"
      placeholder="Already here"
      hint="With no date, the bird counts as yours since hatching."
      isOptional
    />
  );
}
