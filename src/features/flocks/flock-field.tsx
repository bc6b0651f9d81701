import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useRecords } from '@/store/hooks';
import { ChoiceField } from '@/ui/form/choice-field';
import type { FormFieldProps } from '@/ui/form/field';
import type { Option } from '@/ui/options';

export function useFlockOptions(): Option<string>[] {
  return useRecords('flocks').map((flock) => ({ value: flock.id, label: flock.name }));
}

/** Selects a record's flock. Renders nothing while there is only one flock. */
export function FlockField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
): ReactNode {
  const options = useFlockOptions();
  return options.length > 1 ? <ChoiceField {...props} label="Flock" options={options} /> : null;
}
