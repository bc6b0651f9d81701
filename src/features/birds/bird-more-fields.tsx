import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { EGG_COLOUR_LABELS } from '@/domain/schemas/bird';
import { ChoiceField } from '@/ui/form/choice-field';
import { MoreSection } from '@/ui/form/more-section';
import { TextField } from '@/ui/form/text-field';
import { toOptions } from '@/ui/options';

import { SPECIES_OPTIONS } from '../common/options';
import { ArrivalDateField } from './arrival-date-field';
import type { BirdFormValues } from './bird-form';
import { EggSwatch } from './egg-swatch';

const EGG_COLOUR_OPTIONS = [
  ...toOptions(EGG_COLOUR_LABELS).map((option) => ({
    ...option,
    leading: <EggSwatch eggColour={option.value} />,
  })),
  { value: null, label: 'Not known' },
];

interface BirdMoreFieldsProps {
  control: Control<BirdFormValues>;
  /** An existing bird's arrival is edited from its history instead. */
  isNewBird: boolean;
}

export function BirdMoreFields({ control, isNewBird }: BirdMoreFieldsProps): ReactNode {
  return (
    <MoreSection control={control} fieldNames={['species', 'eggColour', 'arrivalDate', 'notes']}>
      <ChoiceField control={control} name="species" label="Species" options={SPECIES_OPTIONS} />
      <ChoiceField
        control={control}
        name="eggColour"
        label="Egg colour"
        options={EGG_COLOUR_OPTIONS}
      />
      {isNewBird && <ArrivalDateField control={control} name="arrivalDate" />}
      <TextField control={control} name="notes" label="Notes" multiline />
    </MoreSection>
  );
}
