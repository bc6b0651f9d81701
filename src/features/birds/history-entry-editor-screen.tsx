import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Bird, BirdHistoryEntry } from '@/domain/schemas/bird';
import { deleteHistoryEntry, setHistoryEntryDate } from '@/store/commands/bird-history';
import { useRecords } from '@/store/hooks';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { ListRow } from '@/ui/list-row';

import { MissingRecordScreen } from '../common/missing-record-screen';
import { useRecordSnapshot } from '../common/use-record-snapshot';
import { BirdAvatar } from './bird-avatar';
import { birdFormSchema, type BirdFormValues } from './bird-form';
import { describeHistoryEntry } from './describe-history-entry';
import { useExecuteWithinLimit } from './use-execute-within-limit';

interface HistoryEntryEditorProps {
  bird: Bird;
  entry: BirdHistoryEntry;
  previousEntry: BirdHistoryEntry;
}

const formSchema = birdFormSchema.pick(['date']);

function HistoryEntryEditor({ bird, entry, previousEntry }: HistoryEntryEditorProps): ReactNode {
  const executeCommand = useExecuteWithinLimit();
  const description = describeHistoryEntry(entry, previousEntry, useRecords('flocks'));
  const form = useSchemaForm<Pick<BirdFormValues, 'date'>>(formSchema, {
    date: entry.date ?? undefined,
  });
  const entryKey = { birdId: bird.id, entry };
  return (
    <FormScreen
      title="Edit entry"
      form={form}
      onSave={({ date }) => executeCommand(setHistoryEntryDate, { ...entryKey, date })}
      savedMessage="History saved"
      deletion={{
        label: 'Delete entry',
        title: `Delete “${description}”?`,
        message: `${bird.name}’s history will read as if this change never happened.`,
        deletedMessage: 'Entry deleted',
        onDelete: () => executeCommand(deleteHistoryEntry, entryKey),
      }}
    >
      <ListRow
        leading={<BirdAvatar bird={bird} size={48} />}
        title={bird.name}
        subtitle={description}
      />
      <DateField control={form.control} name="date" label="Changed on" />
    </FormScreen>
  );
}

export function HistoryEntryEditorScreen(): ReactNode {
  const bird = useRecordSnapshot('birds');
  const entryIndex = Number(useLocalSearchParams<{ entryIndex: string }>().entryIndex);
  const entry = bird?.history[entryIndex];
  const previousEntry = bird?.history[entryIndex - 1];
  if (!entry || !previousEntry) return <MissingRecordScreen />;
  return <HistoryEntryEditor bird={bird} entry={entry} previousEntry={previousEntry} />;
}
