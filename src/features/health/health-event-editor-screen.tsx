import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { LocalDate } from '@/domain/dates';
import {
  CONDITION_LABELS,
  healthEventSchema,
  type HealthEvent,
} from '@/domain/schemas/health-event';
import { deleteHealthEvent, saveHealthEvent } from '@/store/commands/health-events';
import { useRecord, useRecords, useStore } from '@/store/hooks';
import { ChoiceField } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { MoreSection } from '@/ui/form/more-section';
import { TextField } from '@/ui/form/text-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { toOptions } from '@/ui/options';
import { useToday } from '@/ui/use-today';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { PhotoField } from '../photos/photo-field';
import { WithdrawalFields } from '../withdrawal/withdrawal-fields';
import { BirdsField } from './birds-field';

const CONDITION_OPTIONS = toOptions(CONDITION_LABELS);
const OPTIONAL_FIELDS = ['product', 'lastDoseDate', 'withdrawalDays', 'notes', 'photoUri'] as const;

/** A null `lastDoseDate` would count the withdrawal from the first dose once treatment stops. */
function toFormValues(event: HealthEvent, today: LocalDate): HealthEvent {
  return event.isStillTreating ? { ...event, lastDoseDate: today } : event;
}

function hasOptionalValues(event: HealthEvent): boolean {
  return event.isStillTreating || OPTIONAL_FIELDS.some((name) => event[name] !== null);
}

function HealthEventEditor({ id, record }: RecordEditorProps<'healthEvents'>): ReactNode {
  const store = useStore();
  const today = useToday();
  const bird = useRecord('birds', useLocalSearchParams<{ birdId?: string }>().birdId);
  const products = new Set(useRecords('healthEvents').flatMap((event) => event.product ?? []));
  const newEvent = { id, date: today, condition: 'mites', birdIds: bird ? [bird.id] : [] };
  const form = useSchemaForm<HealthEvent>(
    healthEventSchema,
    record ? toFormValues(record, today) : healthEventSchema.cast(newEvent),
  );
  const { control } = form;
  const [condition, date] = useWatch({ control, name: ['condition', 'date'] });

  return (
    <FormScreen
      title="Health event"
      form={form}
      onSave={(event) => store.execute(saveHealthEvent, event)}
      savedMessage="Health event saved"
      deletion={
        record && {
          label: 'Delete health event',
          title: 'Delete this health event?',
          message:
            record.withdrawalDays === null
              ? 'This can’t be undone.'
              : 'Its warning to discard eggs goes with it. This can’t be undone.',
          deletedMessage: 'Health event deleted',
          onDelete: () => store.execute(deleteHealthEvent, id),
        }
      }
    >
      <ChoiceField
        control={control}
        name="condition"
        label="Condition"
        options={CONDITION_OPTIONS}
      />
      {condition === 'other' && (
        <TextField control={control} name="conditionName" label="Name of the condition" />
      )}
      <DateField control={control} name="date" label="Date" />
      <BirdsField control={control} name="birdIds" label="Birds" date={date} />
      <TextField
        control={control}
        name="treatment"
        label="Treatment"
        hint="Giving a medicine? Add its egg withdrawal below."
        multiline
      />
      <MoreSection
        control={control}
        fieldNames={OPTIONAL_FIELDS}
        isInitiallyExpanded={record && hasOptionalValues(record)}
      >
        <TextField control={control} name="product" label="Product" suggestions={[...products]} />
        <WithdrawalFields control={control} />
        <TextField control={control} name="notes" label="Notes" multiline />
        <PhotoField control={control} name="photoUri" label="Photo" />
      </MoreSection>
    </FormScreen>
  );
}

export function HealthEventEditorScreen(): ReactNode {
  return <RecordEditorRoute table="healthEvents" editor={HealthEventEditor} />;
}
