import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { addDays, type DateRange } from '@/domain/dates';
import { dayRangeSchema } from '@/domain/schemas/egg-day';
import {
  clearNoEggs,
  deleteAwayPeriod,
  markNoEggs,
  readMissedDates,
  saveAwayPeriod,
} from '@/store/commands/missed-days';
import { useStore } from '@/store/hooks';
import { ChoiceField } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { toOptions } from '@/ui/options';
import { useToday } from '@/ui/use-today';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';

const MARK_OPTIONS = toOptions({ noEggs: 'No eggs', away: 'Away', noEntry: 'No entry' });

const MARKS = {
  noEggs: {
    command: markNoEggs,
    hint: 'Logs 0 on each day that has no entry. Other days stay as they are.',
  },
  away: {
    command: saveAwayPeriod,
    hint: 'Days without an entry are left out of averages and lay rates.',
  },
  noEntry: {
    command: clearNoEggs,
    hint: 'Clears the days logged as 0. Days with eggs stay as they are.',
  },
};

type DayRangeValues = DateRange & { mark: keyof typeof MARKS };

function DayRangeEditor({ id, record, activeFlock }: RecordEditorProps<'awayPeriods'>): ReactNode {
  const store = useStore();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const flockId = record?.flockId ?? activeFlock.id;
  const [firstMissedDate = yesterday] = readMissedDates(store, { flockId, date: today });
  const form = useSchemaForm<DayRangeValues>(dayRangeSchema, {
    mark: record ? 'away' : 'noEggs',
    start: record?.start ?? firstMissedDate,
    end: record?.end ?? yesterday,
  });
  const { command, hint } = MARKS[useWatch({ control: form.control, name: 'mark' })];

  return (
    <FormScreen
      title={record ? 'Days away' : 'Mark days'}
      form={form}
      onSave={({ start, end }) => store.execute(command, { id, flockId, start, end })}
      savedMessage="Days marked"
      deletion={
        record && {
          label: 'Delete days away',
          title: 'Delete these days away?',
          message: 'They count as ordinary days again. No eggs are removed.',
          deletedMessage: 'Days away deleted',
          onDelete: () => store.execute(deleteAwayPeriod, id),
        }
      }
    >
      {!record && (
        <ChoiceField
          control={form.control}
          name="mark"
          label="Mark as"
          hint={hint}
          options={MARK_OPTIONS}
        />
      )}
      <DateField control={form.control} name="start" label="First day" />
      <DateField control={form.control} name="end" label="Last day" />
    </FormScreen>
  );
}

export function DayRangeEditorScreen(): ReactNode {
  return <RecordEditorRoute table="awayPeriods" editor={DayRangeEditor} />;
}
