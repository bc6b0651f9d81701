import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { getDefaultArrivalDate } from '@/domain/birds';
import type { Bird } from '@/domain/schemas/bird';
import type { Flock } from '@/domain/schemas/flock';
import { useRecord } from '@/store/hooks';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { useToday } from '@/ui/use-today';

import { birdFormSchema, createBirdFormValues, type BirdFormValues } from './bird-form';

interface BirdForm {
  form: UseFormReturn<BirdFormValues>;
  initialValues: BirdFormValues;
}

/** Creates the form for `bird`, or for a new bird in `activeFlock` if `bird` is undefined. */
export function useBirdForm(bird: Bird | undefined, activeFlock: Flock): BirdForm {
  const today = useToday();
  const [initialValues] = useState(() =>
    createBirdFormValues(bird ?? { flockId: activeFlock.id }, today),
  );
  const form = useSchemaForm<BirdFormValues>(birdFormSchema, initialValues);

  // The arrival date follows the selected flock until the keeper changes it.
  const selectedFlock = useRecord('flocks', useWatch({ control: form.control, name: 'flockId' }));
  const defaultArrivalDate = getDefaultArrivalDate(selectedFlock ?? activeFlock, today);
  useEffect(() => {
    if (form.getFieldState('arrivalDate').isDirty) return;
    form.resetField('arrivalDate', { defaultValue: defaultArrivalDate });
  }, [form, defaultArrivalDate]);

  return { form, initialValues };
}
