import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { BIRD_STATUS_LABELS } from '@/domain/schemas/bird';
import { ChoiceField } from '@/ui/form/choice-field';
import type { FormFieldProps } from '@/ui/form/field';
import { toOptions } from '@/ui/options';

const STATUS_OPTIONS = toOptions(BIRD_STATUS_LABELS);

export function StatusField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  return <ChoiceField {...props} options={STATUS_OPTIONS} />;
}
