import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatBirdAge } from '@/domain/age';
import { isInCare } from '@/domain/birds';
import { getTrailingRange } from '@/domain/dates';
import { countBirdEggs } from '@/domain/eggs';
import { BIRD_STATUS_LABELS, type Bird } from '@/domain/schemas/bird';
import { useStoreSelector } from '@/store/hooks';
import { TouchableCard } from '@/ui/card';
import { formatCount, formatNumber } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { BirdAvatar } from './bird-avatar';
import { formatBreed } from './format-breed';
import { StatusBadge } from './status-badge';

const NO_BREAK_SPACE = '\u00a0';
/** Below this window width, divided by the font scale, the avatar shrinks to leave room for text. */
const COMPACT_WIDTH = 360;

export function BirdCard({ bird }: { bird: Bird }): ReactNode {
  const openScreen = useOpenScreen();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const range = getTrailingRange(today, 7);
  // The selector returns a number, so only a change to this bird's credits renders the card again.
  const eggCount = useStoreSelector((store) =>
    countBirdEggs(store.listDays('eggDays', { range }), bird.id),
  );
  const showsEggCount = isInCare(bird.status) && bird.status !== 'rooster';
  const age = formatBirdAge(bird, today)?.replaceAll(' ', NO_BREAK_SPACE);
  const details = [formatBreed(bird), age].filter(Boolean);
  const labelParts = [bird.name, ...details, BIRD_STATUS_LABELS[bird.status]];
  if (showsEggCount) labelParts.push(`${formatCount(eggCount, 'egg')} in 7 days`);

  return (
    <TouchableCard label={labelParts.join(', ')} onPress={() => openScreen(`/birds/${bird.id}`)}>
      <Row gap="md">
        <BirdAvatar bird={bird} size={width / fontScale < COMPACT_WIDTH ? 44 : 68} />
        <Column fill gap="xs">
          <Text variant="heading">{bird.name}</Text>
          {details.length > 0 && <Text variant="caption">{details.join(' · ')}</Text>}
          <StatusBadge status={bird.status} />
        </Column>
        {showsEggCount && (
          <Column align="flex-end">
            <Text variant="figure">{formatNumber(eggCount)}</Text>
            <Text variant="caption">in 7 d</Text>
          </Column>
        )}
      </Row>
    </TouchableCard>
  );
}
