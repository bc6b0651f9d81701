import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { ChickBatch } from '@/domain/schemas/chicks';
import { joinWithAnd } from '@/domain/text';
import { adjustChickCount } from '@/store/commands/chick-batches';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatDate, formatNumber } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { MediaRow } from '@/ui/media-row';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { useRunCommand } from '../common/use-run-command';
import { ChickIllustration } from './chick-illustration';
import { formatBatchStatus } from './chick-text';

function CountStepper({ batch }: { batch: ChickBatch }): ReactNode {
  const runCommand = useRunCommand();
  return (
    <>
      <IconButton
        label="One fewer"
        icon={Minus}
        isFilled
        disabled={batch.currentCount === 0}
        onPress={() => runCommand(adjustChickCount, { id: batch.id, delta: -1 })}
      />
      <IconButton
        label="One more"
        icon={Plus}
        isFilled
        disabled={batch.currentCount === batch.startCount}
        onPress={() => runCommand(adjustChickCount, { id: batch.id, delta: 1 })}
      />
    </>
  );
}

export function BatchCountCard({ batch }: { batch: ChickBatch }): ReactNode {
  const today = useToday();
  const isBrooding = batch.status === 'brooding';
  return (
    <Card>
      <MediaRow leading={<ChickIllustration size={80} />}>
        <Text variant="heading">{formatBatchStatus(batch, today)}</Text>
        <Text variant="caption">Hatched {formatDate(batch.hatchDate)}</Text>
        {batch.parentBreeds.length > 0 && (
          <Text variant="caption">Parents: {joinWithAnd(batch.parentBreeds)}</Text>
        )}
      </MediaRow>
      <Row wrap>
        <Column fill accessible aria-live="polite" style={{ minWidth: 120 }}>
          <Text variant="figure">
            {formatNumber(batch.currentCount)} of {formatNumber(batch.startCount)}
          </Text>
          <Text variant="caption">
            {isBrooding ? 'in the brooder now' : 'left the brooder. Only photos can change now.'}
          </Text>
        </Column>
        {isBrooding && <CountStepper batch={batch} />}
      </Row>
    </Card>
  );
}
