import { getCostPerEgg, listExcludedTotals, type Amount } from './amounts';
import { findHistoryEntry, isInCare } from './birds';
import { groupBy } from './collections';
import type { Dataset } from './dataset';
import { countDaysBetween, getYearRange, type LocalDate } from './dates';
import { countBirdEggs, countEggs } from './eggs';
import { listFeedCosts } from './feed';
import { DAYS_PER_WEEK } from './months';
import { findMaxBy } from './ranking';
import type { Bird } from './schemas/bird';
import type { EggDay } from './schemas/egg-day';
import type { Currency } from './schemas/fields';
import { EGGS_PER_DOZEN } from './shop-comparison';

const WEEKS_PER_YEAR = 52;

interface YearQuery {
  year: number;
  /** Undefined selects every flock. */
  flockId: string | undefined;
  currency: Currency;
  today: LocalDate;
}

export interface YearSummary {
  year: number;
  eggCount: number;
  /** 52 weeks from 1 January. The last one includes the year's remaining days. */
  weeklyEggCounts: number[];
  /** The birds in care on 31 December, or today in the current year. */
  birdsInCare: Bird[];
  bestDay: { date: LocalDate; eggCount: number } | null;
  topLayer: { name: string; eggCount: number } | null;
  currency: Currency;
  feedCostPerEgg: number | null;
  excludedSpending: Amount[];
}

/** Returns the first item with the highest `eggCount`, or null if no count is above 0. */
function findMaxByEggCount<Item extends { eggCount: number }>(items: Item[]): Item | null {
  const maxItem = findMaxBy(items, (item) => item.eggCount);
  return maxItem && maxItem.eggCount > 0 ? maxItem : null;
}

function countWeeklyEggs(days: readonly EggDay[], yearStart: LocalDate): number[] {
  const daysByWeek = groupBy(days, (day) =>
    Math.min(WEEKS_PER_YEAR - 1, Math.floor(countDaysBetween(yearStart, day.date) / DAYS_PER_WEEK)),
  );
  return Array.from({ length: WEEKS_PER_YEAR }, (_, week) => countEggs(daysByWeek.get(week) ?? []));
}

/** `eggDays` holds only the queried year and flock, in ascending date order. */
export function summarizeYear(
  { eggDays, birds, feedBags }: Pick<Dataset, 'eggDays' | 'birds' | 'feedBags'>,
  { year, flockId, currency, today }: YearQuery,
): YearSummary {
  const range = getYearRange(year);
  const yearEnd = today < range.end ? today : range.end;
  const isInQueriedFlock = (record: { flockId: string | null }): boolean =>
    flockId === undefined || record.flockId === flockId;
  const eggCount = countEggs(eggDays);
  const feedCosts = listFeedCosts(feedBags.filter(isInQueriedFlock), range);
  const daysByDate = groupBy(eggDays, (day) => day.date);

  return {
    year,
    eggCount,
    weeklyEggCounts: countWeeklyEggs(eggDays, range.start),
    birdsInCare: birds.filter((bird) => {
      const entry = findHistoryEntry(bird, yearEnd);
      return entry && isInCare(entry.status) && isInQueriedFlock(entry);
    }),
    bestDay: findMaxByEggCount(
      [...daysByDate].map(([date, days]) => ({ date, eggCount: countEggs(days) })),
    ),
    topLayer: findMaxByEggCount(
      birds.map(({ id, name }) => ({ name, eggCount: countBirdEggs(eggDays, id) })),
    ),
    currency,
    feedCostPerEgg: getCostPerEgg(feedCosts, currency, eggCount),
    excludedSpending: listExcludedTotals(feedCosts, currency),
  };
}

/** Returns `topLayer` only if its credits are significant: a dozen, or a quarter of `eggCount`. */
export function findStarLayer({
  topLayer,
  eggCount,
}: Pick<YearSummary, 'topLayer' | 'eggCount'>): YearSummary['topLayer'] {
  const minEggCount = Math.min(EGGS_PER_DOZEN, eggCount / 4);
  return topLayer && topLayer.eggCount >= minEggCount ? topLayer : null;
}
