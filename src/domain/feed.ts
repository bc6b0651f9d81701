import type { Amount } from './amounts';
import { addDays, compareDates, isInRange, type DateRange, type LocalDate } from './dates';
import { getBagLabel, type FeedBag } from './schemas/feed-bag';

export type FinishedBag = FeedBag & { finishedOn: LocalDate };

export function isFinishedBag(bag: FeedBag): bag is FinishedBag {
  return bag.finishedOn !== null;
}

/** Sort comparator for opening order. Bags opened on the same day are in creation order. */
function compareBags(first: FeedBag, second: FeedBag): number {
  return compareDates(first.openedOn, second.openedOn) || (first.id > second.id ? 1 : -1);
}

/** Lists the bags of `flockId`, the most recently opened first. */
export function listFlockBags(bags: readonly FeedBag[], flockId: string): FeedBag[] {
  return bags
    .filter((bag) => bag.flockId === flockId)
    .sort(compareBags)
    .reverse();
}

/** Sorts by label, so that a bag's replacement appears in the same position on screen. */
export function listOpenBags(bags: readonly FeedBag[]): FeedBag[] {
  return bags
    .filter((bag) => !isFinishedBag(bag))
    .sort((first, second) => getBagLabel(first).localeCompare(getBagLabel(second)));
}

export function getBagPrice(bag: FeedBag): Amount {
  return { amountMinor: bag.priceMinor, currency: bag.currency };
}

/** A bag's whole price belongs to the day on which it was opened. */
export function listFeedCosts(bags: readonly FeedBag[], range: DateRange): Amount[] {
  return bags.filter((bag) => isInRange(bag.openedOn, range)).map(getBagPrice);
}

/**
 * Returns the days whose eggs count towards `bag`. The finishing day is excluded if a later bag of
 * the flock was opened on it, which can leave the range empty.
 */
export function getBagEggRange(bag: FinishedBag, bags: readonly FeedBag[]): DateRange {
  const hasChangeover = bags.some(
    (other) =>
      other.openedOn === bag.finishedOn &&
      other.flockId === bag.flockId &&
      compareBags(other, bag) > 0,
  );
  return { start: bag.openedOn, end: hasChangeover ? addDays(bag.finishedOn, -1) : bag.finishedOn };
}

/** Returns true if, on `date`, one bag like `bag` was finished and another was opened. */
export function wasFeedReplacedOn(
  bag: FeedBag,
  bags: readonly FeedBag[],
  date: LocalDate,
): boolean {
  const matchingBags = bags.filter(
    (other) =>
      other.flockId === bag.flockId && other.brand === bag.brand && other.type === bag.type,
  );
  return (
    matchingBags.some((other) => other.finishedOn === date) &&
    matchingBags.some((other) => other.openedOn === date && other.finishedOn === null)
  );
}
