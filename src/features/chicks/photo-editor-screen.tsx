import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { chickPhotoSchema, type ChickPhoto } from '@/domain/schemas/chicks';
import { deleteChickPhoto, saveChickPhoto } from '@/store/commands/chick-batches';
import { useRecord, useStore } from '@/store/hooks';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { useToday } from '@/ui/use-today';

import { MissingRecordScreen } from '../common/missing-record-screen';
import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { PhotoField } from '../photos/photo-field';

const formSchema = chickPhotoSchema.pick(['uri', 'takenOn']);

function PhotoEditor({ id, record }: RecordEditorProps<'chickPhotos'>): ReactNode {
  const store = useStore();
  const today = useToday();
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const batch = useRecord('chickBatches', batchId);
  const form = useSchemaForm<Pick<ChickPhoto, 'uri' | 'takenOn'>>(formSchema, {
    uri: record?.uri,
    takenOn: record?.takenOn ?? today,
  });
  if (!batch) return <MissingRecordScreen />;

  return (
    <FormScreen
      title={record ? 'Edit photo' : 'New photo'}
      form={form}
      onSave={(values) => store.execute(saveChickPhoto, { ...values, id, batchId: batch.id })}
      savedMessage="Photo saved"
      deletion={
        record && {
          label: 'Delete photo',
          title: 'Delete this photo?',
          message: 'It will be taken off the batch’s timeline.',
          deletedMessage: 'Photo deleted',
          onDelete: () => store.execute(deleteChickPhoto, id),
        }
      }
    >
      <PhotoField control={form.control} name="uri" label="Photo" />
      <DateField control={form.control} name="takenOn" label="Taken on" />
    </FormScreen>
  );
}

export function PhotoEditorScreen(): ReactNode {
  return <RecordEditorRoute table="chickPhotos" editor={PhotoEditor} />;
}
