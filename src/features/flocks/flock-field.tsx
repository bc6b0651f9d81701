import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { ChoiceField } from '@/ui/form/choice-field';
import type { FormFieldProps } from '@/ui/form/field';

import { useFlockOptions } from './use-flock-options';

/** Selects a record's flock. Renders nothing while there is no other flock to select. */
export function FlockField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
): ReactNode {
  const options = useFlockOptions();
  // The selected flock can be removed in another tab, so one option can still be a choice.
  const flockId = useWatch({ control: props.control, name: props.name });
  const hasOtherFlock = options.some((option) => option.value !== flockId);
  return hasOtherFlock ? <ChoiceField {...props} label="Flock" options={options} /> : null;
}
