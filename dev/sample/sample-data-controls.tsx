import type { ReactNode } from 'react';

import { getToday } from '@/domain/dates';
import { useRunCommand } from '@/features/common/use-run-command';
import { replaceDataset } from '@/store/commands/dataset';
import { useStore } from '@/store/hooks';
import { Button } from '@/ui/button';
import { useConfirmation } from '@/ui/confirmation/confirmation-provider';
import { Field } from '@/ui/form/field';
import { Row } from '@/ui/layout';
import { toOptions } from '@/ui/options';

import { DATASET_SIZES, generateDataset, type DatasetSize } from './generate-dataset';

const SAMPLE_SEED = 1;

const BUTTON_LABELS: Record<keyof typeof DATASET_SIZES, string> = {
  sample: 'Load sample flock',
  usual: 'Load 5 hens, 1 year',
  large: 'Load 25 hens, 10 years',
  extreme: 'Load 100 hens, 10 years',
};

const REPLACE_CONFIRMATION = {
  title: 'Replace the current records?',
  message: 'Generated data takes the place of every record.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

export function SampleDataControls(): ReactNode {
  const store = useStore();
  const runCommand = useRunCommand();
  const requestConfirmation = useConfirmation();

  async function loadDataset(size: DatasetSize): Promise<void> {
    const hasRecords =
      store.listRecords('birds').length > 0 || store.getFirstDate('eggDays') !== undefined;
    if (hasRecords && !(await requestConfirmation(REPLACE_CONFIRMATION))) return;
    await runCommand(
      replaceDataset,
      generateDataset(size, getToday(), SAMPLE_SEED),
      'Sample data loaded',
    );
  }

  return (
    <Field label="Sample data">
      <Row wrap>
        {toOptions(BUTTON_LABELS).map(({ value, label }) => (
          <Button
            key={value}
            label={label}
            variant="secondary"
            onPress={() => loadDataset(DATASET_SIZES[value])}
          />
        ))}
      </Row>
    </Field>
  );
}
