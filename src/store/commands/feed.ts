import { getToday } from '@/domain/dates';
import { isFinishedBag, wasFeedReplacedOn } from '@/domain/feed';
import { Refusal } from '@/domain/refusal';
import type { FeedBag } from '@/domain/schemas/feed-bag';

import { createId } from '../create-id';
import type { Transaction } from '../transaction';
import { putValidRecord, requireRecord } from './records';

/** What `undoBagChange` needs to revert `finishFeedBag` or `replaceFeedBag`. */
export interface BagChange {
  finishedBagId: string;
  openedBagId: string | null;
}

export function saveFeedBag(transaction: Transaction, bag: FeedBag): FeedBag {
  return putValidRecord(transaction, 'feedBags', bag);
}

export function deleteFeedBag(transaction: Transaction, bagId: string): void {
  transaction.deleteRecord('feedBags', bagId);
}

export function finishFeedBag(transaction: Transaction, bagId: string): BagChange {
  const bag = requireRecord(transaction, 'feedBags', bagId);
  if (isFinishedBag(bag)) throw new Refusal('invalidInput', 'This bag is already finished.');
  saveFeedBag(transaction, { ...bag, finishedOn: getToday() });
  return { finishedBagId: bagId, openedBagId: null };
}

/**
 * Finishes a bag and opens a copy of it today. Refuses a second replacement of the same feed on one
 * day, because the second tap of a double tap lands on the bag that the first one opened.
 */
export function replaceFeedBag(transaction: Transaction, bagId: string): BagChange {
  const today = getToday();
  const bag = requireRecord(transaction, 'feedBags', bagId);
  if (wasFeedReplacedOn(bag, transaction.listRecords('feedBags'), today)) {
    throw new Refusal('invalidInput', 'You’ve already opened a new bag today.');
  }
  finishFeedBag(transaction, bagId);
  const openedBag = saveFeedBag(transaction, { ...bag, id: createId(), openedOn: today });
  return { finishedBagId: bagId, openedBagId: openedBag.id };
}

export function undoBagChange(
  transaction: Transaction,
  { finishedBagId, openedBagId }: BagChange,
): void {
  const finishedBag = requireRecord(transaction, 'feedBags', finishedBagId);
  saveFeedBag(transaction, { ...finishedBag, finishedOn: null });
  if (openedBagId !== null) deleteFeedBag(transaction, openedBagId);
}
