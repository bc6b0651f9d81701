import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChoiceField } from '@/ui/form/choice-field';
import type { FormFieldProps } from '@/ui/form/field';
import { MoreSection } from '@/ui/form/more-section';

import { CURRENCY_OPTIONS } from '../common/options';

/** A record's currency, under More because it rarely differs from the one in Settings. */
export function CurrencySection<Values extends FieldValues>({
  control,
  name,
}: Pick<FormFieldProps<Values>, 'control' | 'name'>): ReactNode {
  return (
    <MoreSection control={control} fieldNames={[name]}>
      <ChoiceField control={control} name={name} label="Currency" options={CURRENCY_OPTIONS} />
    </MoreSection>
  );
}
