import { sumBy } from '../collections';
import { addDays, getTrailingRange, isInRange, type DateRange, type LocalDate } from '../dates';
import {
  getEggsPerDay,
  listCollections,
  sumDays,
  sumEggs,
  type EggCollection,
} from './egg-collections';
import { buildTimeline, MAX_COUNTED_GAP_DAYS, type EggLog } from './timeline';

export const DROP_WINDOW_DAYS = 14;

const MIN_COLLECTIONS_PER_WINDOW = 3;
const MIN_RECORDED_DAYS_PER_WINDOW = 9;
const MIN_BASELINE_EGGS = 12;
/** The largest ratio of recent to baseline laying that is reported as a drop. */
const MAX_RECENT_RATIO = 0.75;
/** One-sided normal quantiles, for significance levels of 1.4% and 0.1%. */
const CRITICAL_Z = 2.2;
const STRICT_CRITICAL_Z = 3.1;

export interface LayingDrop {
  /** The first day of the earlier window. */
  baselineStart: LocalDate;
  baselineEggsPerDay: number;
  recentEggsPerDay: number;
}

/** Returns the dates that `detectLayingDrop` reads. Today is excluded, since it is not over. */
export function getDropLookupRange(today: LocalDate): DateRange {
  return getTrailingRange(addDays(today, -1), 2 * DROP_WINDOW_DAYS + MAX_COUNTED_GAP_DAYS + 1);
}

function hasEnoughData(collections: readonly EggCollection[]): boolean {
  return (
    collections.length >= MIN_COLLECTIONS_PER_WINDOW &&
    sumDays(collections) >= MIN_RECORDED_DAYS_PER_WINDOW
  );
}

function sumSquaredResiduals(collections: readonly EggCollection[]): number {
  const eggsPerDay = getEggsPerDay(collections);
  return sumBy(
    collections,
    ({ eggCount, dayCount }) => (eggCount - eggsPerDay * dayCount) ** 2 / dayCount,
  );
}

/** A one-sided two-sample t-test on eggs per day, with each collection weighted by `dayCount`. */
function isSignificantDrop(
  baseline: readonly EggCollection[],
  recent: readonly EggCollection[],
  criticalZ: number,
): boolean {
  const difference = getEggsPerDay(baseline) - getEggsPerDay(recent);
  const degreesOfFreedom = baseline.length + recent.length - 2;
  const variance = (sumSquaredResiduals(baseline) + sumSquaredResiduals(recent)) / degreesOfFreedom;
  const standardError = Math.sqrt(variance / sumDays(baseline) + variance / sumDays(recent));
  // The first-order Cornish-Fisher approximation of the quantile of Student's t distribution.
  const criticalValue = criticalZ + (criticalZ ** 3 + criticalZ) / (4 * degreesOfFreedom);
  return difference > criticalValue * standardError;
}

/**
 * The eggs of a day with no entry may never have been logged. So the days of a recent collection
 * beyond the longest `baseline` interval are ignored, and the collections must also be smaller.
 * `baseline` alone can be a chance peak, so a test without `earlier` has a stricter level.
 */
function isClearDrop(
  earlier: readonly EggCollection[],
  baseline: readonly EggCollection[],
  recent: readonly EggCollection[],
): boolean {
  const maxDayCount = Math.max(...baseline.map((collection) => collection.dayCount));
  const clampedRecent = recent.map((collection) => ({
    ...collection,
    dayCount: Math.min(collection.dayCount, maxDayCount),
  }));
  return (
    sumEggs(recent) / recent.length <= (MAX_RECENT_RATIO * sumEggs(baseline)) / baseline.length &&
    getEggsPerDay(clampedRecent) <= MAX_RECENT_RATIO * getEggsPerDay(baseline) &&
    (isSignificantDrop([...earlier, ...baseline], clampedRecent, CRITICAL_Z) ||
      isSignificantDrop(baseline, clampedRecent, STRICT_CRITICAL_Z))
  );
}

/**
 * Compares the `DROP_WINDOW_DAYS` days through yesterday with the same number before them.
 * `log.entries` must cover `getDropLookupRange(log.today)`.
 */
export function detectLayingDrop(log: EggLog): LayingDrop | null {
  const recentRange = getTrailingRange(addDays(log.today, -1), DROP_WINDOW_DAYS);
  const baselineRange = getTrailingRange(addDays(recentRange.start, -1), DROP_WINDOW_DAYS);
  const collections = listCollections(buildTimeline(log, getDropLookupRange(log.today)));
  // The first collection can include eggs from before the lookup range.
  const earlier = collections.slice(1).filter(({ date }) => date < baselineRange.start);
  const baseline = collections.filter(({ date }) => isInRange(date, baselineRange));
  const recent = collections.filter(({ date }) => isInRange(date, recentRange));
  if (!hasEnoughData(baseline) || !hasEnoughData(recent)) return null;
  if (sumEggs(baseline) < MIN_BASELINE_EGGS) return null;
  if (!isClearDrop(earlier, baseline, recent)) return null;

  return {
    baselineStart: baselineRange.start,
    baselineEggsPerDay: getEggsPerDay(baseline),
    recentEggsPerDay: getEggsPerDay(recent),
  };
}
