import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { CURRENCIES } from '@/domain/schemas/fields';
import { ChoiceField } from '@/ui/form/choice-field';
import type { FormFieldProps } from '@/ui/form/field';
import { MoreSection } from '@/ui/form/more-section';

const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({
  value: currency,
  label: currency,
}));

/** A record's currency, under More because it rarely differs from the one in Settings. */
export function CurrencySection<Values extends FieldValues>({
  control,
  name,
}: Omit<FormFieldProps<Values>, 'label'>): ReactNode {
  return (
    <MoreSection control={control} fieldNames={[name]}>
      <ChoiceField control={control} name={name} label="Currency" options={CURRENCY_OPTIONS} />
    </MoreSection>
  );
}
