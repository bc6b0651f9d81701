import type { ReactNode } from 'react';

import type { Arrival } from '@/domain/bird-history';
import { birdHistoryEntrySchema } from '@/domain/schemas/bird';
import { updateArrival } from '@/store/commands/bird-history';
import { FormScreen } from '@/ui/form/form-screen';
import { useSchemaForm } from '@/ui/form/use-schema-form';

import { MissingRecordScreen } from '../common/missing-record-screen';
import { useRecordSnapshot } from '../common/use-record-snapshot';
import { ArrivalDateField } from './arrival-date-field';
import { pickChangedValues } from './pick-changed-values';
import { StatusField } from './status-field';
import { useExecuteWithinLimit } from './use-execute-within-limit';

const formSchema = birdHistoryEntrySchema.pick(['date', 'status']);

function ArrivalEditor({ birdId, arrival }: { birdId: string; arrival: Arrival }): ReactNode {
  const executeCommand = useExecuteWithinLimit();
  const form = useSchemaForm<Arrival>(formSchema, arrival);
  return (
    <FormScreen
      title="Arrival"
      form={form}
      onSave={(values) =>
        executeCommand(updateArrival, { ...pickChangedValues(values, arrival), birdId })
      }
      savedMessage="History saved"
    >
      <ArrivalDateField control={form.control} name="date" />
      <StatusField control={form.control} name="status" label="Status on arrival" />
    </FormScreen>
  );
}

export function ArrivalEditorScreen(): ReactNode {
  const bird = useRecordSnapshot('birds');
  const arrival = bird?.history[0];
  return arrival ? <ArrivalEditor birdId={bird.id} arrival={arrival} /> : <MissingRecordScreen />;
}
