import type { ReactNode } from 'react';

import { formatBirdAge } from '@/domain/age';
import { isInCare } from '@/domain/birds';
import { getTrailingRange } from '@/domain/dates';
import { countBirdEggs } from '@/domain/eggs';
import { DAYS_PER_WEEK } from '@/domain/months';
import { BIRD_STATUS_LABELS, type Bird } from '@/domain/schemas/bird';
import { useStoreSelector } from '@/store/hooks';
import { useIsCompactLayout } from '@/ui/breakpoints';
import { TouchableCard } from '@/ui/card';
import { formatCount, formatNumber, joinDetails, preventLineBreaks } from '@/ui/format';
import { Column } from '@/ui/layout';
import { MediaRow } from '@/ui/media-row';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { BirdAvatar } from './bird-avatar';
import { formatBreed } from './format-breed';
import { StatusBadge } from './status-badge';

export function BirdCard({ bird }: { bird: Bird }): ReactNode {
  const openScreen = useOpenScreen();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const range = getTrailingRange(today, DAYS_PER_WEEK);
  // The selector returns a number, so only a change to this bird's credits renders the card again.
  const eggCount = useStoreSelector((store) =>
    countBirdEggs(store.listDays('eggDays', { range }), bird.id),
  );
  const showsEggCount = isInCare(bird.status) && bird.status !== 'rooster';
  const age = formatBirdAge(bird, today);
  const details = [formatBreed(bird), age && preventLineBreaks(age)].filter(Boolean);
  const labelParts = [bird.name, ...details, BIRD_STATUS_LABELS[bird.status]];
  if (showsEggCount) labelParts.push(`${formatCount(eggCount, 'egg')} in 7 days`);

  return (
    <TouchableCard label={labelParts.join(', ')} onPress={() => openScreen(`/birds/${bird.id}`)}>
      <MediaRow
        leading={<BirdAvatar bird={bird} size={isCompact ? 48 : 68} />}
        trailing={
          showsEggCount && (
            <Column align="flex-end">
              <Text variant="figure">{formatNumber(eggCount)}</Text>
              <Text variant="caption">in 7 d</Text>
            </Column>
          )
        }
      >
        <Text variant="heading">{bird.name}</Text>
        {details.length > 0 && <Text variant="caption">{joinDetails(details)}</Text>}
        <StatusBadge status={bird.status} />
      </MediaRow>
    </TouchableCard>
  );
}
