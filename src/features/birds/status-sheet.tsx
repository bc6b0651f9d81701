import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import type { Result } from '@/domain/refusal';
import type { Bird } from '@/domain/schemas/bird';
import { updateBird } from '@/store/commands/birds';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/form/date-field';
import { useFormSubmit } from '@/ui/form/use-form-submit';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';
import { useToday } from '@/ui/use-today';

import { birdFormSchema, type BirdFormValues } from './bird-form';
import { StatusField } from './status-field';
import { useExecuteWithinLimit } from './use-execute-within-limit';

type StatusValues = Pick<BirdFormValues, 'status' | 'date'>;

const formSchema = birdFormSchema.pick(['status', 'date']);

export function StatusSheet({ bird, onClose }: { bird: Bird; onClose(): void }): ReactNode {
  const executeCommand = useExecuteWithinLimit();
  const showToast = useToast();
  const form = useSchemaForm<StatusValues>(formSchema, { status: bird.status, date: useToday() });
  const { isSubmitting } = useFormState({ control: form.control });
  const isUnchanged = useWatch({ control: form.control, name: 'status' }) === bird.status;

  async function saveStatus(values: StatusValues): Promise<Result<Bird>> {
    const result = await executeCommand(updateBird, { id: bird.id, ...values });
    // An open sheet would cover the Upgrade screen and the toast that reports such a refusal.
    if (!result.ok && result.refusal.field === undefined) onClose();
    return result;
  }

  const submitForm = useFormSubmit(form, saveStatus, () => {
    showToast({ message: 'Status saved' });
    onClose();
  });

  return (
    <Sheet title={`How is ${bird.name}?`} onClose={onClose}>
      <StatusField control={form.control} name="status" label="Status" />
      <DateField control={form.control} name="date" label="Changed on" />
      <Button label="Save" disabled={isUnchanged} isBusy={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
