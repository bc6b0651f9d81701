import type { ReactNode } from 'react';

import { getDefaultHatchDate } from '@/domain/incubation';
import { incubationSchema, type Incubation } from '@/domain/schemas/chicks';
import { deleteHatchResult, recordHatch, type HatchResult } from '@/store/commands/incubations';
import { useStore } from '@/store/hooks';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { NumberField } from '@/ui/form/number-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { formatNumber } from '@/ui/format';
import { useToday } from '@/ui/use-today';

import { MissingRecordScreen } from '../common/missing-record-screen';
import { useRecordSnapshot } from '../common/use-record-snapshot';

/** `setOn` and `eggCount` are not editable. The schema compares the result with them. */
type HatchValues = HatchResult & Pick<Incubation, 'setOn' | 'eggCount'>;

const formSchema = incubationSchema.pick(['setOn', 'eggCount', 'endedOn', 'hatchedCount']);

function HatchEditor({ incubation }: { incubation: Incubation }): ReactNode {
  const { id, setOn, eggCount, endedOn, hatchedCount } = incubation;
  const store = useStore();
  const today = useToday();
  const form = useSchemaForm<HatchValues>(formSchema, {
    setOn,
    eggCount,
    endedOn: endedOn ?? getDefaultHatchDate(incubation, today),
    hatchedCount: hatchedCount ?? undefined,
  });
  const deletion = {
    label: 'Delete result',
    title: 'Delete this result?',
    message: 'The eggs go back to incubating.',
    deletedMessage: 'Result deleted',
    onDelete: () => store.execute(deleteHatchResult, id),
  };
  return (
    <FormScreen
      title="Hatch"
      form={form}
      onSave={(values) => store.execute(recordHatch, { ...values, id })}
      savedMessage="Hatch saved"
      deletion={endedOn === null ? undefined : deletion}
    >
      <NumberField
        control={form.control}
        name="hatchedCount"
        label="Hatched"
        unit={`of ${formatNumber(eggCount)}`}
        hint={hatchedCount ? undefined : 'Those that hatched become a batch. Enter 0 if none did.'}
      />
      <DateField control={form.control} name="endedOn" label="Hatch date" />
    </FormScreen>
  );
}

export function HatchEditorScreen(): ReactNode {
  const incubation = useRecordSnapshot('incubations');
  return incubation ? <HatchEditor incubation={incubation} /> : <MissingRecordScreen />;
}
