import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getRemainingBirdCapacity } from '@/domain/birds';
import { getMaxGraduateCount, getOffspringBreed } from '@/domain/chicks';
import { STANDARD_BIRD_LIMIT } from '@/domain/limits';
import type { ChickBatch } from '@/domain/schemas/chicks';
import { graduateChickBatch } from '@/store/commands/chick-batches';
import { useIsPremium, useRecords, useStore } from '@/store/hooks';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { NumberField } from '@/ui/form/number-field';
import { TextField } from '@/ui/form/text-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { formatNumber } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { MissingRecordScreen } from '../common/missing-record-screen';
import { useOpenScreen } from '../common/use-open-screen';
import { useRecordSnapshot } from '../common/use-record-snapshot';
import {
  createGraduationSchema,
  listDefaultBirdNames,
  type GraduationValues,
} from './graduation-form';

function BirdLimitNotice({ birdCapacity }: { birdCapacity: number }): ReactNode {
  const openScreen = useOpenScreen();
  return (
    <Notice
      title={birdCapacity === 0 ? 'No room for more birds' : `Room for ${birdCapacity} of them`}
      message={`The standard app keeps up to ${STANDARD_BIRD_LIMIT} birds in care. The whole batch can still graduate. To add them all as birds, upgrade first.`}
      actions={[{ label: 'Upgrade', onPress: () => openScreen('/upgrade') }]}
    />
  );
}

function GraduationForm({ batch }: { batch: ChickBatch }): ReactNode {
  const store = useStore();
  const today = useToday();
  const birdCapacity = getRemainingBirdCapacity(useRecords('birds'), useIsPremium());
  const maxBirdCount = getMaxGraduateCount(batch, birdCapacity);
  const defaultNames = listDefaultBirdNames(batch);
  const form = useSchemaForm<GraduationValues>(createGraduationSchema(maxBirdCount), {
    hatchDate: batch.hatchDate,
    graduatedAt: today,
    birdCount: maxBirdCount,
    birdNames: defaultNames,
    breed: getOffspringBreed(batch),
  });
  const { control, setValue } = form;
  // An upgrade, or a bird added in another tab, changes the capacity while the form is open.
  useEffect(() => setValue('birdCount', maxBirdCount), [setValue, maxBirdCount]);
  const birdCount = Math.min(useWatch({ control, name: 'birdCount' }), maxBirdCount);
  return (
    <FormScreen
      title="Graduate"
      form={form}
      onSave={(values) => store.execute(graduateChickBatch, { ...values, id: batch.id })}
      savedMessage="Batch graduated"
    >
      <Text color="textMuted">
        For when they leave the brooder. Afterwards, only the batch’s photos can be changed.
      </Text>
      <DateField control={control} name="graduatedAt" label="Left the brooder" />
      {birdCapacity < batch.currentCount && <BirdLimitNotice birdCapacity={birdCapacity} />}
      {maxBirdCount > 0 && (
        <NumberField
          control={control}
          name="birdCount"
          label="Add to the flock as birds"
          unit={`of ${formatNumber(batch.currentCount)}`}
          hint="They start as point of lay, with their hatch date and vaccinations. Enter 0 to add none."
        />
      )}
      {birdCount > 0 && (
        <>
          <TextField control={control} name="breed" label="Breed" autoCapitalize="words" />
          {defaultNames.slice(0, birdCount).map((defaultName, index) => (
            <TextField
              key={defaultName}
              control={control}
              name={`birdNames.${index}`}
              label={`Name of bird ${index + 1}`}
              autoCapitalize="words"
            />
          ))}
        </>
      )}
    </FormScreen>
  );
}

export function GraduationScreen(): ReactNode {
  const batch = useRecordSnapshot('chickBatches');
  return batch ? <GraduationForm batch={batch} /> : <MissingRecordScreen />;
}
