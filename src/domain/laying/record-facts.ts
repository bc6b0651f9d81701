import { findHistoryEntry } from '../birds';
import {
  addDays,
  compareByDate,
  compareDates,
  isInRange,
  type DateRange,
  type LocalDate,
} from '../dates';
import type { Bird, BirdStatus } from '../schemas/bird';
import type { FeedBag } from '../schemas/feed-bag';
import type { HealthEvent } from '../schemas/health-event';
import { normalizeName } from '../text';
import { LAYER_STATUSES } from './lay-rate';

/** A feed counts as still in use for this many days after its last bag is finished. */
const FEED_RESTOCK_DAYS = 7;

/** A dated record that coincides with a drop in laying. It does not imply a cause. */
export type RecordFact = { date: LocalDate } & (
  | { type: 'status'; bird: Bird; status: NonLayingStatus }
  | { type: 'move'; bird: Bird }
  | { type: 'health'; event: HealthEvent; birds: Bird[] }
  | { type: 'feed'; bag: FeedBag }
);

export type NonLayingStatus = Exclude<BirdStatus, 'laying' | 'pointOfLay' | 'rooster'>;

/** The records of all flocks. */
interface FactRecords {
  birds: readonly Bird[];
  healthEvents: readonly HealthEvent[];
  feedBags: readonly FeedBag[];
}

function canLay(status: BirdStatus): boolean {
  return status === 'pointOfLay' || LAYER_STATUSES.includes(status);
}

function listBirdFacts(bird: Bird, flockId: string): RecordFact[] {
  return bird.history.flatMap<RecordFact>(({ date, status, flockId: nextFlockId }, index) => {
    const previousEntry = bird.history[index - 1];
    if (!date || previousEntry?.flockId !== flockId || !canLay(previousEntry.status)) return [];
    if (nextFlockId !== flockId) return { type: 'move', date, bird };
    if (status === 'laying' || status === 'pointOfLay' || status === 'rooster') return [];
    return status === previousEntry.status ? [] : { type: 'status', date, bird, status };
  });
}

function listHealthFacts(
  { birds, healthEvents }: FactRecords,
  flockId: string,
  range: DateRange,
): RecordFact[] {
  return healthEvents
    .filter((event) => isInRange(event.date, range))
    .flatMap<RecordFact>((event) => {
      const affectedBirds = birds.filter(
        (bird) =>
          event.birdIds.includes(bird.id) &&
          findHistoryEntry(bird, event.date)?.flockId === flockId,
      );
      return affectedBirds.length > 0
        ? { type: 'health', date: event.date, event, birds: affectedBirds }
        : [];
    });
}

function isSameFeed(first: FeedBag, second: FeedBag): boolean {
  return (
    normalizeName(first.brand) === normalizeName(second.brand) &&
    normalizeName(first.type) === normalizeName(second.type)
  );
}

/** Restocking one of several feeds that are in use at the same time is not a change. */
function isFeedChange(bag: FeedBag, earlierBags: readonly FeedBag[]): boolean {
  const previousBag = earlierBags.at(-1);
  if (!previousBag || isSameFeed(previousBag, bag)) return false;
  const minFinishDate = addDays(bag.openedOn, -FEED_RESTOCK_DAYS);
  return !earlierBags.some(
    (earlierBag) =>
      (earlierBag.finishedOn ?? bag.openedOn) >= minFinishDate && isSameFeed(earlierBag, bag),
  );
}

function listFeedFacts({ feedBags }: FactRecords, flockId: string, range: DateRange): RecordFact[] {
  return feedBags
    .filter((bag) => bag.flockId === flockId)
    .sort((first, second) => compareDates(first.openedOn, second.openedOn))
    .filter(
      (bag, index, bags) =>
        isInRange(bag.openedOn, range) && isFeedChange(bag, bags.slice(0, index)),
    )
    .map((bag) => ({ type: 'feed', date: bag.openedOn, bag }));
}

/** Lists the flock's facts within `range`, in ascending date order. */
export function listRecordFacts(
  records: FactRecords,
  flockId: string,
  range: DateRange,
): RecordFact[] {
  const birdFacts = records.birds
    .flatMap((bird) => listBirdFacts(bird, flockId))
    .filter((fact) => isInRange(fact.date, range));
  return [
    ...birdFacts,
    ...listHealthFacts(records, flockId, range),
    ...listFeedFacts(records, flockId, range),
  ].sort(compareByDate);
}
