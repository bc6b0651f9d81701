import {
  applyArrival,
  applyEntryDate,
  removeHistoryEntry,
  type Arrival,
} from '@/domain/bird-history';
import type { LocalDate } from '@/domain/dates';
import type { Bird, BirdHistoryEntry } from '@/domain/schemas/bird';

import type { Transaction } from '../transaction';
import { modifyBird } from './birds';

/** Identifies an entry by value, because its index can change while an editor is open. */
interface HistoryEntryKey {
  birdId: string;
  entry: BirdHistoryEntry;
}

export function updateArrival(
  transaction: Transaction,
  { birdId, ...arrival }: { birdId: string } & Partial<Arrival>,
): Bird {
  return modifyBird(transaction, birdId, (bird) => applyArrival(bird, arrival));
}

export function setHistoryEntryDate(
  transaction: Transaction,
  { birdId, entry, date }: HistoryEntryKey & { date: LocalDate },
): Bird {
  return modifyBird(transaction, birdId, (bird) => applyEntryDate(bird, entry, date));
}

export function deleteHistoryEntry(
  transaction: Transaction,
  { birdId, entry }: HistoryEntryKey,
): Bird {
  return modifyBird(transaction, birdId, (bird) => removeHistoryEntry(bird, entry));
}
