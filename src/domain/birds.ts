import { countDaysBetween, toLocalDate, type LocalDate } from './dates';
import { STANDARD_BIRD_LIMIT } from './limits';
import type { Bird, BirdHistoryEntry, BirdStatus } from './schemas/bird';
import type { Flock } from './schemas/flock';

const FLOCK_SETUP_DAYS = 7;

export function isInCare(status: BirdStatus): boolean {
  return status !== 'sold' && status !== 'missing' && status !== 'deceased';
}

export function countBirdsInCare(birds: readonly Bird[]): number {
  return birds.filter((bird) => isInCare(bird.status)).length;
}

/** Returns how many more birds the tier allows in care. `birds` spans all flocks. */
export function getRemainingBirdCapacity(birds: readonly Bird[], isPremium: boolean): number {
  return isPremium ? Infinity : Math.max(0, STANDARD_BIRD_LIMIT - countBirdsInCare(birds));
}

/** Returns the first day on which `bird` was present, or null if there is no lower bound. */
export function getArrivalDate(bird: Bird): LocalDate | null {
  return bird.history[0]?.date ?? bird.hatchDate;
}

/** Returns the history entry in effect on `date`, or undefined before the bird's arrival. */
export function findHistoryEntry(bird: Bird, date: LocalDate): BirdHistoryEntry | undefined {
  const arrivalDate = getArrivalDate(bird);
  if (arrivalDate !== null && date < arrivalDate) return undefined;
  return bird.history.findLast((entry) => entry.date === null || entry.date <= date);
}

/** Returns `bird` with its arrival on `date`, or the same object if it had arrived by then. */
export function backdateArrival(bird: Bird, date: LocalDate): Bird {
  if (findHistoryEntry(bird, date)) return bird;
  const history = bird.history.map((entry, index) => (index === 0 ? { ...entry, date } : entry));
  return { ...bird, history };
}

/** Returns null ("already here") during the first week of `flock`, and `today` after it. */
export function getDefaultArrivalDate(flock: Flock, today: LocalDate): LocalDate | null {
  const flockAgeDays = countDaysBetween(toLocalDate(new Date(flock.createdAt)), today);
  return flockAgeDays < FLOCK_SETUP_DAYS ? null : today;
}

/** Returns the date on which `bird` took its current status, or null if that was never recorded. */
export function getStatusStartDate({ history, status }: Bird): LocalDate | null {
  const startIndex = history.findLastIndex((entry) => entry.status !== status) + 1;
  return history[startIndex]?.date ?? null;
}
