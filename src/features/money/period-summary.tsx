import { useState, type ReactNode } from 'react';

import { getTrailingRange, getYear, getYearRange, type DateRange } from '@/domain/dates';
import { MIN_DATE } from '@/domain/limits';
import { getFirstMoneyDate, type MoneyRecords } from '@/domain/money-records';
import { summarizeMoney } from '@/domain/money-summary';
import { useSettings } from '@/store/hooks';
import { Card } from '@/ui/card';
import { toOptions } from '@/ui/options';
import { SegmentedControl } from '@/ui/segmented-control';
import { useToday } from '@/ui/use-today';
import { YearPicker } from '@/ui/year-picker';

import { CategoryCard } from './category-card';
import { CurrencyNotice } from './currency-notice';
import { MoneyFigures } from './money-figures';
import { ShopCard } from './shop-card';

const PERIOD_LABELS = { recent: '30 days', year: 'Year', all: 'All time' };
type Period = keyof typeof PERIOD_LABELS;

interface PeriodSummaryProps {
  flockId: string;
  records: MoneyRecords;
}

export function PeriodSummary({ flockId, records }: PeriodSummaryProps): ReactNode {
  const today = useToday();
  const { currency } = useSettings();
  const [period, setPeriod] = useState<Period>('year');
  const [year, setYear] = useState(getYear(today));
  const ranges: Record<Period, DateRange> = {
    recent: getTrailingRange(today, 30),
    year: getYearRange(year),
    all: { start: MIN_DATE, end: today },
  };
  const eggFilter = { flockId, range: ranges[period] };
  const summary = summarizeMoney(records, ranges[period], currency);
  const firstYear = getYear(getFirstMoneyDate(records, today));

  return (
    <>
      <SegmentedControl
        label="Period"
        options={toOptions(PERIOD_LABELS)}
        value={period}
        onChange={setPeriod}
      />
      <Card>
        {period === 'year' && <YearPicker year={year} minYear={firstYear} onChange={setYear} />}
        <MoneyFigures summary={summary} eggFilter={eggFilter} />
      </Card>
      <CurrencyNotice
        subject="amounts"
        excludedSpending={summary.excludedSpending}
        excludedEarnings={summary.excludedEarnings}
      />
      <ShopCard summary={summary} eggFilter={eggFilter} />
      {summary.spentMinor > 0 && <CategoryCard summary={summary} />}
    </>
  );
}
