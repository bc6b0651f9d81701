import type { ReactNode } from 'react';

import { getCostPerEgg } from '@/domain/amounts';
import { countEggs } from '@/domain/eggs';
import type { MoneySummary } from '@/domain/money-summary';
import { useDays } from '@/store/hooks';
import type { DayFilter } from '@/store/reader';
import { formatCount, formatMoney, formatNumber, joinDetails } from '@/ui/format';
import { StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';

import { formatCostPerEgg } from './cost-text';

export interface MoneyPeriodProps {
  summary: MoneySummary;
  /** Selects the eggs of the flock and period that `summary` covers. */
  eggFilter: DayFilter;
}

export function MoneyFigures({ summary, eggFilter }: MoneyPeriodProps): ReactNode {
  const { currency } = summary;
  const eggCount = countEggs(useDays('eggDays', eggFilter));
  const costPerEgg = getCostPerEgg(summary.categoryTotals, currency, eggCount);
  return (
    <>
      <StatRow
        stats={[{ value: formatCostPerEgg(costPerEgg, currency), label: 'full cost per egg' }]}
      />
      <StatRow
        stats={[
          { value: formatMoney(summary.spentMinor, currency), label: 'spent' },
          { value: formatMoney(summary.earnedMinor, currency), label: 'earned' },
        ]}
      />
      <Text variant="caption" align="center">
        {joinDetails([
          `${formatCount(eggCount, 'egg')} laid`,
          `${formatNumber(summary.soldEggCount)} sold`,
          `${formatNumber(summary.givenEggCount)} given away`,
        ])}
      </Text>
    </>
  );
}
