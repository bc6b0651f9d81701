import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { Result } from '@/domain/refusal';
import type { Bird } from '@/domain/schemas/bird';
import { addBird, deleteBird, updateBird } from '@/store/commands/birds';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { FlockField } from '../flocks/flock-field';
import { PhotoField } from '../photos/photo-field';
import type { BirdFormValues } from './bird-form';
import { BirdMoreFields } from './bird-more-fields';
import { pickChangedValues } from './pick-changed-values';
import { StatusField } from './status-field';
import { useBirdForm } from './use-bird-form';
import { useBreedSuggestions } from './use-breed-suggestions';
import { useExecuteWithinLimit } from './use-execute-within-limit';

function BirdEditor({ id, record: bird, activeFlock }: RecordEditorProps<'birds'>): ReactNode {
  const executeCommand = useExecuteWithinLimit();
  const { form, initialValues } = useBirdForm(bird, activeFlock);
  const { control } = form;
  const [species, status, flockId] = useWatch({ control, name: ['species', 'status', 'flockId'] });
  const breedSuggestions = useBreedSuggestions(species);
  const changesHistory = bird !== undefined && (status !== bird.status || flockId !== bird.flockId);

  function saveBird({ arrivalDate, date, ...fields }: BirdFormValues): Promise<Result<Bird>> {
    if (!bird) return executeCommand(addBird, { ...fields, arrivalDate });
    return executeCommand(updateBird, { ...pickChangedValues(fields, initialValues), id, date });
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
          closesRecordPage: true,
          onDelete: () => executeCommand(deleteBird, id),
        }
      }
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
