import { findHistoryEntry, isInCare } from './birds';
import { addDays, type LocalDate } from './dates';
import type { Bird } from './schemas/bird';

/** Returns true if `bird` was in care in `flockId` at the end of `date`. */
export function isInFlockOn(bird: Bird, flockId: string, date: LocalDate): boolean {
  const entry = findHistoryEntry(bird, date);
  return entry?.flockId === flockId && isInCare(entry.status);
}

export function wasEverInFlock(bird: Bird, flockId: string): boolean {
  return bird.history.some((entry) => entry.flockId === flockId);
}

/**
 * Lists the flocks in which `bird` was in care for any part of `date`, in chronological order.
 * The day of a move, sale or death includes the flock that the bird left. Null is a deleted flock.
 */
export function listFlockIdsOn(bird: Bird, date: LocalDate): (string | null)[] {
  const changes = bird.history.filter((entry) => entry.date === date);
  const initialEntry = findHistoryEntry(bird, changes.length > 0 ? addDays(date, -1) : date);
  return [initialEntry, ...changes].flatMap((entry) =>
    entry && isInCare(entry.status) ? [entry.flockId] : [],
  );
}

/** Returns true for a bird that is in care now, or was on `date`. */
export function isTreatable(bird: Bird, date: LocalDate): boolean {
  return isInCare(bird.status) || listFlockIdsOn(bird, date).length > 0;
}

/** Returns the last flock that `bird` was in on `date`, or else its current flock. */
export function getFlockIdOn(bird: Bird, date: LocalDate): string {
  return listFlockIdsOn(bird, date).at(-1) ?? bird.flockId;
}

/** The birds and date of a health event or vaccination. */
export interface BirdSelection {
  birdIds: readonly string[];
  date: LocalDate;
}

function isSelectedBeforeArrival(bird: Bird, { birdIds, date }: BirdSelection): boolean {
  return birdIds.includes(bird.id) && !findHistoryEntry(bird, date);
}

/**
 * Lists the birds whose arrival `selection` moves back. A bird that `previous` already selected
 * before its arrival, such as a chick that was vaccinated in the brooder, keeps its arrival.
 */
export function listBackdatedBirds(
  birds: readonly Bird[],
  selection: BirdSelection,
  previous: BirdSelection | undefined,
): Bird[] {
  return birds
    .filter((bird) => isSelectedBeforeArrival(bird, selection))
    .filter((bird) => !previous || !isSelectedBeforeArrival(bird, previous));
}
