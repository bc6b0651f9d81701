import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { chickBatchSchema, currentCountSchema } from '@/domain/schemas/chicks';
import { saveChickBatch, type ChickBatchInput } from '@/store/commands/chick-batches';
import { useStore } from '@/store/hooks';
import { ChoiceField } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { NumberField } from '@/ui/form/number-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { useToday } from '@/ui/use-today';

import { SPECIES_OPTIONS } from '../common/options';
import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { FlockField } from '../flocks/flock-field';
import { ParentBreedsField } from './parent-breeds-field';

interface BatchValues extends Omit<ChickBatchInput, 'id' | 'currentCount'> {
  /** Null means `startCount`. */
  currentCount: number | null;
}

const formSchema = chickBatchSchema
  .pick(['flockId', 'species', 'hatchDate', 'startCount', 'parentBreeds'])
  .shape({ currentCount: currentCountSchema.nullable().optional() });

function BatchEditor({ id, record, activeFlock }: RecordEditorProps<'chickBatches'>): ReactNode {
  const store = useStore();
  const today = useToday();
  const form = useSchemaForm<BatchValues>(
    formSchema,
    record ?? {
      flockId: activeFlock.id,
      species: 'chicken',
      hatchDate: today,
      startCount: undefined,
      currentCount: null,
      parentBreeds: [],
    },
  );
  const { control } = form;
  const species = useWatch({ control, name: 'species' });
  return (
    <FormScreen
      title={record ? 'Edit batch' : 'New batch'}
      form={form}
      onSave={(values) =>
        store.execute(saveChickBatch, {
          ...values,
          id,
          currentCount: values.currentCount ?? values.startCount,
        })
      }
      savedMessage="Batch saved"
    >
      <ChoiceField control={control} name="species" label="Species" options={SPECIES_OPTIONS} />
      <DateField control={control} name="hatchDate" label="Hatch date" />
      <NumberField control={control} name="startCount" label="Starting count" />
      <NumberField
        control={control}
        name="currentCount"
        label="Current count"
        hint="Leave blank if they are all still here."
      />
      <ParentBreedsField control={control} name="parentBreeds" species={species} />
      <FlockField control={control} name="flockId" />
    </FormScreen>
  );
}

export function BatchEditorScreen(): ReactNode {
  return <RecordEditorRoute table="chickBatches" editor={BatchEditor} />;
}
