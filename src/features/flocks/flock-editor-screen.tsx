import type { ReactNode } from 'react';

import { flockSchema, type Flock } from '@/domain/schemas/flock';
import { addFlock, renameFlock } from '@/store/commands/flocks';
import { useStore } from '@/store/hooks';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';

const formSchema = flockSchema.pick(['name']);

function FlockEditor({ id, record }: RecordEditorProps<'flocks'>): ReactNode {
  const store = useStore();
  const form = useSchemaForm<Pick<Flock, 'name'>>(formSchema, { name: record?.name ?? '' });
  return (
    <FormScreen
      title={record ? 'Edit flock' : 'New flock'}
      form={form}
      onSave={({ name }) =>
        record ? store.execute(renameFlock, { id, name }) : store.execute(addFlock, name)
      }
      savedMessage="Flock saved"
    >
      <TextField control={form.control} name="name" label="Name" />
    </FormScreen>
  );
}

export function FlockEditorScreen(): ReactNode {
  return <RecordEditorRoute table="flocks" editor={FlockEditor} />;
}
