import type { ReactNode } from 'react';

import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

import { formatList } from './import-text';

/** A labelled list in a summary card. Renders nothing for an empty list. */
export function SummaryLine({
  label,
  items,
}: {
  label: string;
  items: readonly string[];
}): ReactNode {
  if (items.length === 0) return null;
  return (
    <Column>
      <Text variant="caption">{label}</Text>
      <Text>{formatList(items)}</Text>
    </Column>
  );
}
