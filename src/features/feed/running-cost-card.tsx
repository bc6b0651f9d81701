import type { ReactNode } from 'react';

import { getCostPerEgg, listExcludedTotals, sumAmounts, type Amount } from '@/domain/amounts';
import { getYear, getYearRange } from '@/domain/dates';
import { countEggs } from '@/domain/eggs';
import { getBagPrice, listFeedCosts } from '@/domain/feed';
import type { FeedBag } from '@/domain/schemas/feed-bag';
import { useDays, useSettings } from '@/store/hooks';
import type { DayFilter } from '@/store/reader';
import { Card } from '@/ui/card';
import { formatMoney } from '@/ui/format';
import { StatRow } from '@/ui/stat-row';
import { useToday } from '@/ui/use-today';

import { formatCostPerEgg } from '../money/cost-text';
import { CurrencyNotice } from '../money/currency-notice';

function YearFigures({ costs, eggFilter }: { costs: Amount[]; eggFilter: DayFilter }): ReactNode {
  const { currency } = useSettings();
  const eggCount = countEggs(useDays('eggDays', eggFilter));
  const costPerEgg = getCostPerEgg(costs, currency, eggCount);
  return (
    <StatRow
      stats={[
        { value: formatMoney(sumAmounts(costs, currency), currency), label: 'this year' },
        { value: formatCostPerEgg(costPerEgg, currency), label: 'per egg this year' },
      ]}
    />
  );
}

interface RunningCostCardProps {
  flockId: string;
  bags: readonly FeedBag[];
}

export function RunningCostCard({ flockId, bags }: RunningCostCardProps): ReactNode {
  const { currency } = useSettings();
  const range = getYearRange(getYear(useToday()));
  const prices = bags.map(getBagPrice);
  const totalText = formatMoney(sumAmounts(prices, currency), currency);
  return (
    <Card title="Running cost" detail={`${totalText} in all`}>
      <YearFigures costs={listFeedCosts(bags, range)} eggFilter={{ flockId, range }} />
      <CurrencyNotice subject="bags" excludedSpending={listExcludedTotals(prices, currency)} />
    </Card>
  );
}
