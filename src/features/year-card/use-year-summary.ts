import { useMemo } from 'react';

import { getYearRange } from '@/domain/dates';
import { summarizeYear, type YearSummary } from '@/domain/year-summary';
import { useDays, useRecords, useSettings } from '@/store/hooks';
import { useToday } from '@/ui/use-today';

/** An undefined `flockId` selects every flock. */
export function useYearSummary(year: number, flockId: string | undefined): YearSummary {
  const eggDays = useDays('eggDays', { flockId, range: getYearRange(year) });
  const birds = useRecords('birds');
  const feedBags = useRecords('feedBags');
  const { currency } = useSettings();
  const today = useToday();
  return useMemo(
    () => summarizeYear({ eggDays, birds, feedBags }, { year, flockId, currency, today }),
    [eggDays, birds, feedBags, year, flockId, currency, today],
  );
}
