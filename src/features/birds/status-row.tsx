import { useState, type ReactNode } from 'react';

import { getStatusStartDate } from '@/domain/birds';
import type { Bird } from '@/domain/schemas/bird';
import { Button } from '@/ui/button';
import { formatDate } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { StatusBadge } from './status-badge';
import { StatusSheet } from './status-sheet';

export function StatusRow({ bird }: { bird: Bird }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const startDate = getStatusStartDate(bird);
  const preposition = bird.status === 'sold' || bird.status === 'deceased' ? 'on' : 'since';
  return (
    <Row justify="space-between" wrap>
      <Column gap="xs">
        <StatusBadge status={bird.status} />
        {startDate !== null && (
          <Text variant="caption">{`${preposition} ${formatDate(startDate)}`}</Text>
        )}
      </Column>
      <Button label="Change status" variant="secondary" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <StatusSheet bird={bird} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}
