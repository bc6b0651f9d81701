import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { DEFAULT_INCUBATION_DAYS } from '@/domain/incubation';
import type { Species } from '@/domain/schemas/fields';
import type { IncubationInput } from '@/store/commands/incubations';
import { ChoiceChips } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-field';
import { Field } from '@/ui/form/field';
import { MoreSection } from '@/ui/form/more-section';
import { NumberField } from '@/ui/form/number-field';
import { TextField } from '@/ui/form/text-field';

import { SPECIES_OPTIONS } from '../common/options';
import { FlockField } from '../flocks/flock-field';
import { ParentBreedsField } from './parent-breeds-field';

const LENGTH_HINTS: Partial<Record<Species, string>> = {
  duck: 'Muscovy ducks take 35 days.',
  quail: 'Coturnix quail take 17 days. Other kinds differ.',
  goose: 'Geese take 28 to 33 days.',
  guineaFowl: 'Guinea fowl take 27 to 28 days.',
};

export function IncubationFields({ form }: { form: UseFormReturn<IncubationInput> }): ReactNode {
  const { control } = form;
  const species = useWatch({ control, name: 'species' });

  function selectSpecies(selectedSpecies: Species): void {
    const hasDefaultLength = form.getValues('incubationDays') === DEFAULT_INCUBATION_DAYS[species];
    if (hasDefaultLength) form.setValue('incubationDays', DEFAULT_INCUBATION_DAYS[selectedSpecies]);
    form.setValue('species', selectedSpecies, { shouldDirty: true });
  }

  return (
    <>
      <Field label="Species">
        <ChoiceChips
          label="Species"
          options={SPECIES_OPTIONS}
          value={species}
          onChange={selectSpecies}
        />
      </Field>
      <NumberField control={control} name="eggCount" label="Eggs set" />
      <DateField control={control} name="setOn" label="Set on" />
      <NumberField
        control={control}
        name="incubationDays"
        label="Incubation length"
        unit="days"
        hint={LENGTH_HINTS[species]}
      />
      <FlockField control={control} name="flockId" />
      <MoreSection
        control={control}
        fieldNames={['parentBreeds', 'notes']}
        isInitiallyExpanded={
          form.getValues('parentBreeds').length > 0 || form.getValues('notes') !== null
        }
      >
        <ParentBreedsField control={control} name="parentBreeds" species={species} />
        <TextField control={control} name="notes" label="Notes" multiline />
      </MoreSection>
    </>
  );
}
