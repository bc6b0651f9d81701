import { sumBy } from './collections';
import { countDaysBetween, type LocalDate } from './dates';
import { isFinishedBag, listFlockBags, type FinishedBag } from './feed';
import type { FeedBag } from './schemas/feed-bag';
import { normalizeName } from './text';

/** Consumption changes with the season and the flock's size, so only recent bags count. */
const MAX_SAMPLE_SIZE = 3;

export interface BagForecast {
  /** How many days the full bag is expected to last. At least 1. */
  totalDays: number;
  /** 0 from the day on which the bag is expected to run out. */
  remainingDays: number;
  /** The number of finished bags behind the forecast. */
  sampleSize: number;
}

/** Prefers bags of the same type, since a flock eats corn and pellets at different rates. */
function listSampleBags(openBag: FeedBag, bags: readonly FeedBag[]): FinishedBag[] {
  const finishedBags = listFlockBags(bags, openBag.flockId)
    .filter(isFinishedBag)
    .filter((bag) => bag.finishedOn > bag.openedOn);
  const typeKey = normalizeName(openBag.type);
  const sameTypeBags = finishedBags.filter((bag) => normalizeName(bag.type) === typeKey);
  return (sameTypeBags.length > 0 ? sameTypeBags : finishedBags).slice(0, MAX_SAMPLE_SIZE);
}

/** Returns null until the flock has finished a bag that lasted at least one day. */
export function forecastBag(
  openBag: FeedBag,
  bags: readonly FeedBag[],
  today: LocalDate,
): BagForecast | null {
  const sampleBags = listSampleBags(openBag, bags);
  if (sampleBags.length === 0) return null;
  const daysPerKilogram =
    sumBy(sampleBags, (bag) => countDaysBetween(bag.openedOn, bag.finishedOn)) /
    sumBy(sampleBags, (bag) => bag.weightKg);
  const totalDays = Math.max(1, Math.round(openBag.weightKg * daysPerKilogram));
  const remainingDays = Math.max(0, totalDays - countDaysBetween(openBag.openedOn, today));
  return { totalDays, remainingDays, sampleSize: sampleBags.length };
}
