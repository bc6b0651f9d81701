import type { ReactNode } from 'react';

import type { MoneySummary } from '@/domain/money-summary';
import { EXPENSE_CATEGORY_LABELS } from '@/domain/schemas/money';
import { Card } from '@/ui/card';

import { AmountBar } from './amount-bar';

const CATEGORY_LABELS = { feed: 'Feed', ...EXPENSE_CATEGORY_LABELS };

export function CategoryCard({ summary }: { summary: MoneySummary }): ReactNode {
  return (
    <Card title="Where it went">
      {summary.categoryTotals.map(({ category, ...amount }) => (
        <AmountBar
          key={category}
          label={CATEGORY_LABELS[category]}
          maxMinor={summary.spentMinor}
          {...amount}
        />
      ))}
    </Card>
  );
}
