import type { ReactNode } from 'react';

import { DEFAULT_INCUBATION_DAYS } from '@/domain/incubation';
import { incubationSchema } from '@/domain/schemas/chicks';
import {
  deleteIncubation,
  saveIncubation,
  type IncubationInput,
} from '@/store/commands/incubations';
import { useStore } from '@/store/hooks';
import { FormScreen } from '@/ui/form/form-screen';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { useToday } from '@/ui/use-today';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { IncubationFields } from './incubation-fields';

// `noUnknown` strips the hatch result from the values, so a save cannot overwrite a newer one.
const formSchema = incubationSchema.omit(['endedOn', 'hatchedCount', 'batchId']).noUnknown();

function IncubationEditor({
  id,
  record,
  activeFlock,
}: RecordEditorProps<'incubations'>): ReactNode {
  const store = useStore();
  const today = useToday();
  const form = useSchemaForm<IncubationInput>(
    formSchema,
    record ?? {
      id,
      flockId: activeFlock.id,
      species: 'chicken',
      setOn: today,
      eggCount: undefined,
      incubationDays: DEFAULT_INCUBATION_DAYS.chicken,
      parentBreeds: [],
      notes: null,
    },
  );
  return (
    <FormScreen
      title={record ? 'Edit eggs' : 'Set eggs'}
      form={form}
      onSave={(values) => store.execute(saveIncubation, values)}
      savedMessage="Eggs saved"
      deletion={
        record && {
          label: 'Delete these eggs',
          title: 'Delete these eggs?',
          message: 'Their reminders go too. Any batch that hatched from them is kept.',
          deletedMessage: 'Eggs deleted',
          closesRecordPage: true,
          onDelete: () => store.execute(deleteIncubation, id),
        }
      }
    >
      <IncubationFields form={form} />
    </FormScreen>
  );
}

export function IncubationEditorScreen(): ReactNode {
  return <RecordEditorRoute table="incubations" editor={IncubationEditor} />;
}
