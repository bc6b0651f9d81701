import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { isBroodingOn } from '@/domain/chicks';
import type { LocalDate } from '@/domain/dates';
import type { Vaccination } from '@/domain/schemas/vaccination';
import { useRecords } from '@/store/hooks';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/form/field';
import { Row } from '@/ui/layout';

import { getBatchName } from '../health/recipient-text';
import { toggleIds } from '../health/selection';
import { useRecordIdsField } from '../health/use-record-ids-field';

interface ChickBatchesFieldProps {
  control: Control<Vaccination>;
  date: LocalDate;
}

/** Selects among the batches in the brooder on `date`. Renders nothing if there are none. */
export function ChickBatchesField({ control, date }: ChickBatchesFieldProps): ReactNode {
  const { field } = useRecordIdsField('chickBatches', { control, name: 'chickBatchIds' });
  const selectedIds = field.value;
  const [initialIds] = useState(selectedIds);
  const batches = useRecords('chickBatches').filter(
    (batch) =>
      isBroodingOn(batch, date) || selectedIds.includes(batch.id) || initialIds.includes(batch.id),
  );
  if (batches.length === 0) return null;
  return (
    <Field label="Chick batches">
      <Row wrap>
        {batches.map((batch) => (
          <Chip
            key={batch.id}
            role="checkbox"
            label={getBatchName(batch)}
            isSelected={selectedIds.includes(batch.id)}
            onPress={() => field.onChange(toggleIds(selectedIds, [batch.id]))}
          />
        ))}
      </Row>
    </Field>
  );
}
