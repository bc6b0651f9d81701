import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { birdWeightSchema, type Bird, type BirdWeight } from '@/domain/schemas/bird';
import { deleteWeight, saveWeight } from '@/store/commands/bird-weights';
import { useSettings, useStore } from '@/store/hooks';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { NumberField } from '@/ui/form/number-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { formatDate } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { MissingRecordScreen } from '../common/missing-record-screen';
import { useRecordSnapshot } from '../common/use-record-snapshot';
import { BirdAvatar } from './bird-avatar';
import { formatBirdWeight, getBirdWeightUnit } from './bird-weight-unit';

function WeightEditor({ bird, weight }: { bird: Bird; weight: BirdWeight | undefined }): ReactNode {
  const store = useStore();
  const today = useToday();
  const { weightUnit } = useSettings();
  const { label: unitLabel, codec } = getBirdWeightUnit(bird.species, weightUnit);
  const form = useSchemaForm<BirdWeight>(birdWeightSchema, weight ?? { date: today });
  const latestWeight = bird.weights.at(-1);

  function describeWeight({ weightKg, date }: BirdWeight): string {
    return `${formatBirdWeight(weightKg, bird.species, weightUnit)} on ${formatDate(date)}`;
  }

  return (
    <FormScreen
      title={weight ? 'Edit weight' : 'New weight'}
      form={form}
      onSave={(values) =>
        store.execute(saveWeight, { ...values, birdId: bird.id, replacedDate: weight?.date })
      }
      savedMessage="Weight saved"
      deletion={
        weight && {
          label: 'Delete weight',
          title: 'Delete this weight?',
          message: `${bird.name} weighed ${describeWeight(weight)}.`,
          deletedMessage: 'Weight deleted',
          onDelete: () => store.execute(deleteWeight, { birdId: bird.id, date: weight.date }),
        }
      }
    >
      <ListRow
        leading={<BirdAvatar bird={bird} size={48} />}
        title={bird.name}
        subtitle={latestWeight && `Latest: ${describeWeight(latestWeight)}`}
      />
      <NumberField
        control={form.control}
        name="weightKg"
        label="Weight"
        codec={codec}
        unit={unitLabel}
      />
      <DateField control={form.control} name="date" label="Weighed on" />
    </FormScreen>
  );
}

/** The route's `date` parameter is the date of a stored weight, or "new". */
export function WeightEditorScreen(): ReactNode {
  const bird = useRecordSnapshot('birds');
  const { date } = useLocalSearchParams<{ date: string }>();
  const weight = bird?.weights.find((candidate) => candidate.date === date);
  if (!bird || (date !== 'new' && !weight)) return <MissingRecordScreen />;
  return <WeightEditor bird={bird} weight={weight} />;
}
