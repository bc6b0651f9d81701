import type { ReactNode } from 'react';

import { TEMPERATURE_UNITS, WEIGHT_UNITS } from '@/domain/schemas/settings';
import { updateSettings } from '@/store/commands/settings';
import { useSettings } from '@/store/hooks';
import { Card } from '@/ui/card';
import { Field } from '@/ui/form/field';
import { Column, Row } from '@/ui/layout';
import type { Option } from '@/ui/options';
import { SegmentedControl } from '@/ui/segmented-control';

import { CURRENCY_OPTIONS } from '../common/options';
import { useRunCommand } from '../common/use-run-command';

const TEMPERATURE_OPTIONS = TEMPERATURE_UNITS.map((unit) => ({ value: unit, label: `°${unit}` }));
const WEIGHT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

interface UnitFieldProps {
  name: 'tempUnit' | 'weightUnit' | 'currency';
  label: string;
  hint?: string;
  options: readonly Option<string>[];
}

function UnitField({ name, label, hint, options }: UnitFieldProps): ReactNode {
  const settings = useSettings();
  const runCommand = useRunCommand();
  return (
    <Column style={{ flexGrow: 1 }}>
      <Field label={label} hint={hint}>
        <SegmentedControl
          label={label}
          options={options}
          value={settings[name]}
          onChange={(value) => runCommand(updateSettings, { [name]: value })}
        />
      </Field>
    </Column>
  );
}

export function UnitSettings(): ReactNode {
  return (
    <Card title="Units">
      <Row gap="md" wrap>
        <UnitField name="tempUnit" label="Temperature" options={TEMPERATURE_OPTIONS} />
        <UnitField name="weightUnit" label="Weight" options={WEIGHT_OPTIONS} />
      </Row>
      <UnitField
        name="currency"
        label="Currency"
        hint="Totals use only this currency. Amounts are never converted."
        options={CURRENCY_OPTIONS}
      />
    </Card>
  );
}
