import type { ReactNode } from 'react';

import type { Amount } from '@/domain/amounts';
import { formatMoney } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

interface AmountBarProps extends Amount {
  label: string;
  /** The amount that fills the bar. */
  maxMinor: number;
}

export function AmountBar({ label, amountMinor, currency, maxMinor }: AmountBarProps): ReactNode {
  const amountText = formatMoney(amountMinor, currency);
  return (
    <Column accessible role="img" aria-label={`${label}: ${amountText}`} gap="xs">
      <Row justify="space-between" wrap>
        <Text>{label}</Text>
        <Text variant="strong">{amountText}</Text>
      </Row>
      <Column aria-hidden>
        <ProgressBar label={label} fraction={maxMinor > 0 ? amountMinor / maxMinor : 0} />
      </Column>
    </Column>
  );
}
