import type { ReactNode } from 'react';

import { forecastBag, type BagForecast } from '@/domain/feed-forecast';
import { getBagLabel, type FeedBag } from '@/domain/schemas/feed-bag';
import { useSettings } from '@/store/hooks';
import { Card } from '@/ui/card';
import { formatDate, formatMoney, formatWeight, joinDetails } from '@/ui/format';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { describeRemainingDays, describeSample } from './forecast-text';
import { OpenBagActions } from './open-bag-actions';

function ForecastMeter({ forecast }: { forecast: BagForecast }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="figure">{describeRemainingDays(forecast)}</Text>
      <ProgressBar label="Feed left" fraction={forecast.remainingDays / forecast.totalDays} />
      <Text variant="caption">{describeSample(forecast)}</Text>
    </Column>
  );
}

export function OpenBagCard({ bag, bags }: { bag: FeedBag; bags: readonly FeedBag[] }): ReactNode {
  const openScreen = useOpenScreen();
  const { weightUnit } = useSettings();
  const forecast = forecastBag(bag, bags, useToday());
  const details = [
    `Opened ${formatDate(bag.openedOn)}`,
    formatWeight(bag.weightKg, weightUnit),
    formatMoney(bag.priceMinor, bag.currency),
  ];
  return (
    <Card>
      <ListRow
        title={getBagLabel(bag)}
        subtitle={joinDetails(details)}
        onPress={() => openScreen(`/feed-bag/${bag.id}`)}
      />
      {forecast ? (
        <ForecastMeter forecast={forecast} />
      ) : (
        <Text variant="caption">Days left will show once you’ve used up a bag.</Text>
      )}
      <OpenBagActions bag={bag} bags={bags} />
    </Card>
  );
}
