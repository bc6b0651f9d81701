import type { ReactNode } from 'react';

import type { FlockChoices, FlockTarget } from '@/domain/import/flock-targets';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/form/choice-field';
import { Field } from '@/ui/form/field';
import { formatCount } from '@/ui/format';
import { Text } from '@/ui/text';

import { useFlockOptions } from '../flocks/use-flock-options';

/** A column of notes read as flocks can name thousands. */
const MAX_SHOWN_TARGET_COUNT = 20;

interface FlockTargetsCardProps {
  targets: readonly FlockTarget[];
  choices: FlockChoices | undefined;
  onChange(choices: FlockChoices): void;
}

/** Chooses the flock for each one in the file. Renders nothing where there is no choice. */
export function FlockTargetsCard({ targets, choices, onChange }: FlockTargetsCardProps): ReactNode {
  const flockOptions = useFlockOptions();
  if (!targets.some((target) => target.sourceName || flockOptions.length > 1)) return null;
  const hiddenCount = targets.length - MAX_SHOWN_TARGET_COUNT;

  return (
    <Card title={targets.length > 1 ? 'Flocks' : 'Flock'}>
      {targets.slice(0, MAX_SHOWN_TARGET_COUNT).map(({ sourceName, flock, isNew }) => {
        const unnamedLabel =
          targets.length > 1 ? 'Lines with no flock go into' : 'Everything goes into';
        const label = sourceName ? `“${sourceName}” goes into` : unnamedLabel;
        const newFlockOptions = sourceName ? [{ value: null, label: 'A new flock' }] : [];
        return (
          <Field key={sourceName} label={label}>
            <ChoiceChips
              label={label}
              options={[...flockOptions, ...newFlockOptions]}
              value={isNew ? null : flock.id}
              onChange={(flockId) => onChange(new Map(choices).set(sourceName, flockId))}
            />
          </Field>
        );
      })}
      {hiddenCount > 0 && (
        <Text variant="caption">{`And ${formatCount(hiddenCount, 'more flock')}.`}</Text>
      )}
    </Card>
  );
}
