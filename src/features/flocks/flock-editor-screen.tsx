import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { flockSchema, type Flock } from '@/domain/schemas/flock';
import { addFlock, renameFlock, selectFlock } from '@/store/commands/flocks';
import { useSettings, useStore } from '@/store/hooks';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';

import { MissingRecordScreen } from '../common/missing-record-screen';
import { useOpenScreen } from '../common/use-open-screen';
import { useRecordSnapshot } from '../common/use-record-snapshot';
import { useRunCommand } from '../common/use-run-command';

const formSchema = flockSchema.pick(['name']);

function FlockActions({ flock }: { flock: Flock }): ReactNode {
  const openScreen = useOpenScreen();
  const runCommand = useRunCommand();
  const { activeFlockId } = useSettings();
  return (
    <>
      {flock.id !== activeFlockId && (
        <Button
          label="Switch to this flock"
          variant="secondary"
          onPress={() => runCommand(selectFlock, flock.id, `Eggs now go to ${flock.name}`)}
        />
      )}
      <Button
        label="Merge or delete"
        variant="secondary"
        onPress={() => openScreen(`/flocks/${flock.id}/remove`)}
      />
    </>
  );
}

/** Unlike other editors, this one works with no active flock. */
export function FlockEditorScreen(): ReactNode {
  const store = useStore();
  const { id } = useLocalSearchParams<{ id: string }>();
  const flock = useRecordSnapshot('flocks');
  const form = useSchemaForm<Pick<Flock, 'name'>>(formSchema, { name: flock?.name ?? '' });
  if (id !== 'new' && !flock) return <MissingRecordScreen />;
  return (
    <FormScreen
      title={flock ? 'Edit flock' : 'New flock'}
      form={form}
      onSave={({ name }) =>
        flock ? store.execute(renameFlock, { id, name }) : store.execute(addFlock, name)
      }
      savedMessage="Flock saved"
    >
      <TextField control={form.control} name="name" label="Name" autoFocus={!flock} />
      {flock && <FlockActions flock={flock} />}
    </FormScreen>
  );
}
