import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { WeatherDay } from '@/domain/schemas/weather-day';
import { ChoiceChips } from '@/ui/form/choice-field';
import { TextField } from '@/ui/form/text-field';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { SPACING } from '@/ui/theme';

import { CONDITION_ICONS } from './condition-icons';

const CONDITION_OPTIONS = [...CONDITION_ICONS].map(([conditions, icon]) => ({
  value: conditions,
  label: conditions,
  leading: (
    <Column style={{ paddingLeft: SPACING.xs }}>
      <Icon source={icon} color="textMuted" size={18} />
    </Column>
  ),
}));

/** Free text, with chips that fill in the common values. */
export function ConditionsField({ control }: { control: Control<WeatherDay> }): ReactNode {
  const { field } = useController({ control, name: 'conditions' });
  return (
    <>
      <TextField
        control={control}
        name="conditions"
        label="Conditions"
        placeholder="Pick below, or type your own"
      />
      <ChoiceChips
        label="Common weather"
        options={CONDITION_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
