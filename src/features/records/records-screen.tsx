import type { ReactNode } from 'react';

import { useActiveFlock } from '@/store/hooks';
import { RowGroupCard } from '@/ui/card';
import { Screen } from '@/ui/screen';

import { ChartsHubRow } from '../charts/charts-hub-row';
import { ChicksHubRow } from '../chicks/chicks-hub-row';
import { FeedHubRow } from '../feed/feed-hub-row';
import { FlockSwitcher } from '../flocks/flock-switcher';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { HealthHubRow } from '../health/health-hub-row';
import { MoneyHubRow } from '../money/money-hub-row';
import { AdBanner } from '../premium/ad-banner';
import { VaccinationsHubRow } from '../vaccinations/vaccinations-hub-row';
import { YearCardHubRow } from '../year-card/year-card-hub-row';

export function RecordsScreen(): ReactNode {
  const flock = useActiveFlock();
  if (!flock) return <NoFlockScreen title="Records" navigationControl={null} />;
  return (
    <Screen title="Records" navigationControl={<FlockSwitcher activeFlock={flock} />}>
      <RowGroupCard>
        <ChartsHubRow flockId={flock.id} />
        <ChicksHubRow flockId={flock.id} />
        <HealthHubRow />
        <VaccinationsHubRow />
        <FeedHubRow flockId={flock.id} />
        <MoneyHubRow flockId={flock.id} />
        <YearCardHubRow />
      </RowGroupCard>
      <AdBanner />
    </Screen>
  );
}
