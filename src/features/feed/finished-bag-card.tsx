import type { ReactNode } from 'react';

import { getCostPerEgg } from '@/domain/amounts';
import { countEggs } from '@/domain/eggs';
import { getBagEggRange, getBagPrice, type FinishedBag } from '@/domain/feed';
import { getBagLabel, type FeedBag } from '@/domain/schemas/feed-bag';
import { useSettings, useStoreSelector } from '@/store/hooks';
import { TouchableCard } from '@/ui/card';
import { formatCount, formatDateRange, formatMoney, formatWeight, joinDetails } from '@/ui/format';
import { Column } from '@/ui/layout';
import { MediaRow } from '@/ui/media-row';
import { Text } from '@/ui/text';

import { useOpenScreen } from '../common/use-open-screen';
import { formatCostPerEgg } from '../money/cost-text';

interface FinishedBagCardProps {
  bag: FinishedBag;
  bags: readonly FeedBag[];
}

export function FinishedBagCard({ bag, bags }: FinishedBagCardProps): ReactNode {
  const openScreen = useOpenScreen();
  const { weightUnit } = useSettings();
  const eggFilter = { flockId: bag.flockId, range: getBagEggRange(bag, bags) };
  // Selecting the count, not the days, keeps an egg tap from rendering every card.
  const eggCount = useStoreSelector((store) => countEggs(store.listDays('eggDays', eggFilter)));
  const costPerEgg = getCostPerEgg([getBagPrice(bag)], bag.currency, eggCount);

  const title = getBagLabel(bag);
  const costText = formatCostPerEgg(costPerEgg, bag.currency);
  const datesText = formatDateRange({ start: bag.openedOn, end: bag.finishedOn });
  const detailsText = joinDetails([
    formatWeight(bag.weightKg, weightUnit),
    formatMoney(bag.priceMinor, bag.currency),
    formatCount(eggCount, 'egg'),
  ]);

  return (
    <TouchableCard
      label={`${title}, ${datesText}, ${detailsText}, ${costText} per egg`}
      onPress={() => openScreen(`/feed-bag/${bag.id}`)}
    >
      <MediaRow
        trailing={
          <Column align="flex-end">
            <Text variant="heading">{costText}</Text>
            <Text variant="caption">per egg</Text>
          </Column>
        }
      >
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{datesText}</Text>
        <Text variant="caption">{detailsText}</Text>
      </MediaRow>
    </TouchableCard>
  );
}
