import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getDefaultArrivalDate } from '@/domain/birds';
import type { Result } from '@/domain/refusal';
import type { Bird } from '@/domain/schemas/bird';
import { addBird, deleteBird, updateBird } from '@/store/commands/birds';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { useToday } from '@/ui/use-today';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { FlockField } from '../flocks/flock-field';
import { PhotoField } from '../photos/photo-field';
import { birdFormSchema, createBirdFormValues, type BirdFormValues } from './bird-form';
import { BirdMoreFields } from './bird-more-fields';
import { pickChangedValues } from './pick-changed-values';
import { StatusField } from './status-field';
import { useBreedSuggestions } from './use-breed-suggestions';
import { useExecuteWithinLimit } from './use-execute-within-limit';

function BirdEditor({ id, record: bird, activeFlock }: RecordEditorProps<'birds'>): ReactNode {
  const navigation = useNavigation();
  const executeCommand = useExecuteWithinLimit();
  const today = useToday();
  const [initialValues] = useState(() => {
    const arrivalDate = getDefaultArrivalDate(activeFlock, today);
    return createBirdFormValues(bird ?? { flockId: activeFlock.id, arrivalDate }, today);
  });
  const form = useSchemaForm<BirdFormValues>(birdFormSchema, initialValues);
  const { control } = form;
  const [species, status, flockId] = useWatch({ control, name: ['species', 'status', 'flockId'] });
  const breedSuggestions = useBreedSuggestions(species);
  const changesHistory = bird !== undefined && (status !== bird.status || flockId !== bird.flockId);

  function saveBird({ date, ...values }: BirdFormValues): Promise<Result<Bird>> {
    return bird
      ? executeCommand(updateBird, { ...pickChangedValues(values, initialValues), id, date })
      : executeCommand(addBird, values);
  }

  return (
    <FormScreen
      title={bird ? 'Edit bird' : 'New bird'}
      form={form}
      onSave={saveBird}
      savedMessage="Bird saved"
      deletion={
        bird && {
          label: 'Delete bird',
          title: `Delete ${bird.name}?`,
          message:
            'Day totals, health events and vaccinations stay, but this bird’s eggs become uncredited. To keep the page, choose Sold, Missing or Deceased instead.',
          deletedMessage: 'Bird deleted',
          onDelete: () => executeCommand(deleteBird, id),
        }
      }
      // A deletion also closes the bird's page, which is below the editor.
      onFinish={(outcome) => navigation.dispatch(StackActions.pop(outcome === 'deleted' ? 2 : 1))}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!bird}
      />
      <TextField
        control={control}
        name="breed"
        label="Breed"
        placeholder="Any breed or mix"
        autoCapitalize="words"
        suggestions={breedSuggestions}
      />
      <DateField
        control={control}
        name="hatchDate"
        label="Hatch date"
        hint="A close guess is fine."
        isOptional
      />
      <StatusField control={control} name="status" label="Status" />
      <FlockField control={control} name="flockId" />
      {changesHistory && <DateField control={control} name="date" label="Changed on" />}
      <PhotoField control={control} name="photoUri" label="Photo" />
      <BirdMoreFields control={control} isNewBird={!bird} />
    </FormScreen>
  );
}

export function BirdEditorScreen(): ReactNode {
  return <RecordEditorRoute table="birds" editor={BirdEditor} />;
}
