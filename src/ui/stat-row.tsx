import type { ReactNode } from 'react';

import { Column, Row } from './layout';
import { Text } from './text';

export interface Stat {
  value: string;
  label: string;
}

/** Large figures side by side, each above its label. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <Row gap="md" justify="space-around" align="flex-start" wrap>
      {stats.map(({ value, label }) => (
        <Column key={label} accessible role="group" aria-label={`${value} ${label}`} align="center">
          <Text variant="figure">{value}</Text>
          <Text variant="caption">{label}</Text>
        </Column>
      ))}
    </Row>
  );
}
