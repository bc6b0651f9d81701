import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { groupBy } from '@/domain/collections';
import type { LocalDate } from '@/domain/dates';
import { getFlockIdOn, isTreatable, listBackdatedBirds } from '@/domain/flock-membership';
import type { Bird } from '@/domain/schemas/bird';
import { useRecords } from '@/store/hooks';
import { Field, type FormFieldProps } from '@/ui/form/field';
import { Input } from '@/ui/form/input';
import { formatDate } from '@/ui/format';
import { Column } from '@/ui/layout';

import { FlockBirdChips } from './flock-bird-chips';
import { abbreviateNames } from './recipient-text';
import { useRecordIdsField } from './use-record-ids-field';

/** Above this number of birds, the field has a search input and its flocks start collapsed. */
const MAX_EXPANDED_BIRD_COUNT = 15;

function describeBackdating(backdatedBirds: readonly Bird[], date: LocalDate): string | undefined {
  const names = backdatedBirds.map((bird) => bird.name);
  if (names.length === 0) return undefined;
  return `Saving moves the arrival of ${abbreviateNames(names)} back to ${formatDate(date)}.`;
}

/** Selects bird ids among the birds in care now or on `date`, grouped by their flock on `date`. */
export function BirdsField<Values extends FieldValues>({
  control,
  name,
  label,
  date,
}: Omit<FormFieldProps<Values>, 'hint'> & { date: LocalDate }): ReactNode {
  const { field, fieldState } = useRecordIdsField('birds', { control, name });
  const selectedIds: string[] = field.value;
  const [initialSelection] = useState({ birdIds: selectedIds, date });
  const [searchText, setSearchText] = useState('');
  const birds = useRecords('birds').filter(
    (bird) =>
      isTreatable(bird, date) ||
      selectedIds.includes(bird.id) ||
      initialSelection.birdIds.includes(bird.id),
  );
  const birdsByFlockId = groupBy(birds, (bird) => getFlockIdOn(bird, date));
  const flocks = useRecords('flocks');
  const isCollapsible = birds.length > MAX_EXPANDED_BIRD_COUNT;
  const backdatedBirds = listBackdatedBirds(
    birds,
    { birdIds: selectedIds, date },
    initialSelection,
  );
  const hint =
    birds.length === 0
      ? 'There are no birds to choose from yet. You can still keep this record.'
      : describeBackdating(backdatedBirds, date);

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Column gap="sm">
        {isCollapsible && (
          <Input
            label="Find a bird"
            placeholder="Find a bird"
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {flocks.map((flock) => (
          <FlockBirdChips
            key={flock.id}
            flock={flock}
            birds={birdsByFlockId.get(flock.id) ?? []}
            date={date}
            hasHeading={isCollapsible || flocks.length > 1}
            isCollapsible={isCollapsible}
            searchText={isCollapsible ? searchText : ''}
            selectedIds={selectedIds}
            onChange={field.onChange}
          />
        ))}
      </Column>
    </Field>
  );
}
