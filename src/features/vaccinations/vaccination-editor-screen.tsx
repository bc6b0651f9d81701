import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { VACCINE_LABELS, vaccinationSchema, type Vaccination } from '@/domain/schemas/vaccination';
import { deleteVaccination, saveVaccination } from '@/store/commands/vaccinations';
import { useRecords, useStore } from '@/store/hooks';
import { ChoiceField } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { toOptions } from '@/ui/options';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { BirdsField } from '../health/birds-field';
import { PermissionNotice } from '../reminders/permission-notice';
import { ChickBatchesField } from './chick-batches-field';
import { useCreateDoseNotice } from './use-create-dose-notice';
import { useNewVaccination } from './use-new-vaccination';
import { usePendingDoses } from './use-pending-doses';

const VACCINE_OPTIONS = toOptions(VACCINE_LABELS);

function VaccinationEditor({ id, record }: RecordEditorProps<'vaccinations'>): ReactNode {
  const store = useStore();
  const newVaccination = useNewVaccination(id);
  const pendingDose = usePendingDoses().find((dose) => dose.vaccination.id === record?.id);
  // Skipping changes `nextDoseDate`, which saving this form would overwrite.
  const createDoseNotice = useCreateDoseNotice({ canSkip: false });
  const vaccineNames = useRecords('vaccinations').flatMap(({ vaccineName }) => vaccineName ?? []);
  const form = useSchemaForm<Vaccination>(vaccinationSchema, record ?? newVaccination);
  const { control } = form;
  const [vaccine, date] = useWatch({ control, name: ['vaccine', 'date'] });

  return (
    <FormScreen
      title="Vaccination"
      form={form}
      onSave={(vaccination) => store.execute(saveVaccination, vaccination)}
      savedMessage="Vaccination saved"
      deletion={
        record && {
          label: 'Delete vaccination',
          title: 'Delete this vaccination?',
          message: 'Any reminder of its next dose goes with it. This can’t be undone.',
          deletedMessage: 'Vaccination deleted',
          onDelete: () => store.execute(deleteVaccination, id),
        }
      }
    >
      {pendingDose && <Notice {...createDoseNotice(pendingDose)} />}
      <ChoiceField control={control} name="vaccine" label="Vaccine" options={VACCINE_OPTIONS} />
      {vaccine === 'other' && (
        <TextField
          control={control}
          name="vaccineName"
          label="Name of the vaccine"
          suggestions={[...new Set(vaccineNames)]}
        />
      )}
      <DateField control={control} name="date" label="Date" />
      <BirdsField control={control} name="birdIds" label="Birds" date={date} />
      <ChickBatchesField control={control} date={date} />
      <DateField control={control} name="nextDoseDate" label="Next dose" isOptional allowsFuture />
      <PermissionNotice />
      <TextField
        control={control}
        name="batchNumber"
        label="Batch number"
        autoCapitalize="characters"
      />
      <TextField control={control} name="vet" label="Vet" autoCapitalize="words" />
    </FormScreen>
  );
}

export function VaccinationEditorScreen(): ReactNode {
  return <RecordEditorRoute table="vaccinations" editor={VaccinationEditor} />;
}
