import { findHistoryEntry, isInCare } from './birds';
import type { LocalDate } from './dates';
import type { Bird, BirdHistoryEntry } from './schemas/bird';

function isHenInFlock(state: Omit<BirdHistoryEntry, 'date'> | undefined, flockId: string): boolean {
  return state?.flockId === flockId && isInCare(state.status) && state.status !== 'rooster';
}

/** Returns true for a hen that is in the flock now, or was on `date`. */
export function isCreditable(bird: Bird, flockId: string, date: LocalDate): boolean {
  if (bird.status === 'rooster') return false;
  return isHenInFlock(bird, flockId) || isHenInFlock(findHistoryEntry(bird, date), flockId);
}
