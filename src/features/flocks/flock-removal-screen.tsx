import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { Flock } from '@/domain/schemas/flock';
import { useRecords, useStoreSelector } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/form/choice-field';
import { Field } from '@/ui/form/field';
import { Notice } from '@/ui/notice';
import { toOptions } from '@/ui/options';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { MissingRecordScreen } from '../common/missing-record-screen';
import { useRecordSnapshot } from '../common/use-record-snapshot';
import { describeFlockContents } from './describe-flock-contents';
import { useFlockRemoval } from './use-flock-removal';

const MODE_OPTIONS = toOptions({ merge: 'Keep its records', delete: 'Delete them' });

function FlockRemovalOptions({ flock }: { flock: Flock }): ReactNode {
  const { isRemoving, confirmMerge, confirmDeletion } = useFlockRemoval(flock);
  const contents = useStoreSelector((store) => describeFlockContents(store, flock.id));
  const otherFlocks = useRecords('flocks').filter(({ id }) => id !== flock.id);
  const [mode, setMode] = useState<'merge' | 'delete'>('merge');
  const [targetId, setTargetId] = useState<string>();
  const target = otherFlocks.find(({ id }) => id === targetId) ?? otherFlocks[0];
  const canMerge = target !== undefined && contents !== null;

  if (isRemoving) {
    return (
      <Screen title="Remove flock" navigationControl={null}>
        <Notice title="Saving the change" message="Years of records can take a few seconds." />
      </Screen>
    );
  }
  return (
    <Screen title="Remove flock">
      <Card title={flock.name}>
        <Text>{contents ? `It holds ${contents}.` : 'It has no birds or records.'}</Text>
      </Card>
      {canMerge && (
        <SegmentedControl
          label="What happens to its records"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      )}
      {canMerge && mode === 'merge' ? (
        <>
          <Field
            label="Merge into"
            hint="Every bird and record moves across. Eggs logged on the same day are added together."
          >
            <ChoiceChips
              label="Merge into"
              options={otherFlocks.map(({ id, name }) => ({ value: id, label: name }))}
              value={target.id}
              onChange={setTargetId}
            />
          </Field>
          <Button label="Merge flocks" icon={Merge} onPress={() => confirmMerge(target)} />
        </>
      ) : (
        <>
          {contents !== null && (
            <Text color="textMuted">
              All of this is deleted with the flock. Health events and vaccinations stay, without
              these birds.
            </Text>
          )}
          <Button
            label="Delete flock"
            variant="destructive"
            icon={Trash}
            onPress={() => confirmDeletion(contents)}
          />
        </>
      )}
    </Screen>
  );
}

export function FlockRemovalScreen(): ReactNode {
  const flock = useRecordSnapshot('flocks');
  return flock ? <FlockRemovalOptions flock={flock} /> : <MissingRecordScreen />;
}
