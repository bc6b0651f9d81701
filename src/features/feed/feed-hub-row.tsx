import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';

import type { LocalDate } from '@/domain/dates';
import { isFinishedBag } from '@/domain/feed';
import { forecastBag } from '@/domain/feed-forecast';
import { getBagLabel, type FeedBag } from '@/domain/schemas/feed-bag';
import { formatDate } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { describeRemainingDays } from './forecast-text';
import { useFlockBags } from './use-flock-bags';

function describeOpenBag(bags: readonly FeedBag[], today: LocalDate): string {
  const openBag = bags.find((bag) => !isFinishedBag(bag));
  if (!openBag) return 'No open bag';
  const forecast = forecastBag(openBag, bags, today);
  const status = forecast
    ? describeRemainingDays(forecast)
    : `Opened ${formatDate(openBag.openedOn)}`;
  return `${openBag.type || getBagLabel(openBag)} · ${status}`;
}

export function FeedHubRow({ flockId }: { flockId: string }): ReactNode {
  const openScreen = useOpenScreen();
  const bags = useFlockBags(flockId);
  const today = useToday();
  return (
    <ListRow
      icon={Wheat}
      title="Feed"
      subtitle={describeOpenBag(bags, today)}
      onPress={() => openScreen('/feed')}
    />
  );
}
