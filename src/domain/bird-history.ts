import { backdateArrival } from './birds';
import { compareDates, type LocalDate } from './dates';
import { Refusal } from './refusal';
import type { Bird, BirdHistoryEntry, BirdStatus } from './schemas/bird';

/**
 * The fields in which a history entry differs from the previous one. The arrival has both.
 * Edits operate on changes, because each stored entry also repeats the field it did not change.
 */
type HistoryChange = Pick<BirdHistoryEntry, 'date'> & Partial<BirdHistoryEntry>;

export type Arrival = Pick<BirdHistoryEntry, 'date' | 'status'>;

type NewHistoryChange = { date: LocalDate } & ({ status: BirdStatus } | { flockId: string });

export const BEFORE_HATCH_MESSAGE = 'This is before the hatch date.';

function listHistoryChanges(history: readonly BirdHistoryEntry[]): HistoryChange[] {
  return history.map(({ date, status, flockId }, index) => {
    const change: HistoryChange = { date };
    if (status !== history[index - 1]?.status) change.status = status;
    if (flockId !== history[index - 1]?.flockId) change.flockId = flockId;
    return change;
  });
}

/** Returns `bird` with the history, status and flock that `changes` produce. Skips no-op changes. */
function replayChanges(bird: Bird, changes: readonly HistoryChange[]): Bird {
  const history: BirdHistoryEntry[] = [];
  let state: BirdHistoryEntry = { date: null, status: bird.status, flockId: bird.flockId };
  for (const change of changes) {
    const entry = { ...state, ...change };
    const isChanged = entry.status !== state.status || entry.flockId !== state.flockId;
    if (history.length === 0 || isChanged) history.push(entry);
    state = entry;
  }
  if (state.flockId === null) {
    throw new Refusal('notFound', `The flock that ${bird.name} came from has been deleted.`);
  }
  return { ...bird, history, status: state.status, flockId: state.flockId };
}

function requireHatchedBy({ hatchDate }: Bird, date: LocalDate): void {
  if (hatchDate && date < hatchDate)
    throw new Refusal('invalidInput', BEFORE_HATCH_MESSAGE, 'date');
}

/** Refuses a `date` that would move the entry at `index` past an adjacent entry. */
function requireDateInOrder(bird: Bird, index: number, date: LocalDate): void {
  requireHatchedBy(bird, date);
  if (date < (bird.history[index - 1]?.date ?? date)) {
    throw new Refusal('invalidInput', 'This is before the previous entry in the history.', 'date');
  }
  if (date > (bird.history[index + 1]?.date ?? date)) {
    throw new Refusal('invalidInput', 'This is after the next entry in the history.', 'date');
  }
}

/** Returns the index of the entry after the arrival that equals `entry`, or throws a refusal. */
function requireEntryIndex(bird: Bird, entry: BirdHistoryEntry): number {
  const index = bird.history.findLastIndex(
    ({ date, status, flockId }) =>
      date === entry.date && status === entry.status && flockId === entry.flockId,
  );
  if (index < 1) throw new Refusal('notFound', 'This entry is no longer in the history.');
  return index;
}

/**
 * Sets the current status or flock from `change.date`, and moves a later arrival back to that date.
 * It replaces a change of the same field on the same date, which makes it a correction.
 */
export function addHistoryChange(bird: Bird, change: NewHistoryChange): Bird {
  requireHatchedBy(bird, change.date);
  const field = 'status' in change ? 'status' : 'flockId';
  const changes = listHistoryChanges(backdateArrival(bird, change.date).history);
  const previousChange = changes.slice(1).findLast((candidate) => field in candidate);
  if (previousChange?.date && previousChange.date > change.date) {
    throw new Refusal(
      'invalidInput',
      `${bird.name}’s history has a later change. Choose a later date, or edit the history first.`,
      'date',
    );
  }
  if (previousChange?.date === change.date) Object.assign(previousChange, change);
  else changes.push(change);
  changes.sort((first, second) => compareDates(first.date ?? '', second.date ?? ''));
  return replayChanges(bird, changes);
}

export function applyArrival(bird: Bird, arrival: Partial<Arrival>): Bird {
  if (arrival.date) requireDateInOrder(bird, 0, arrival.date);
  const changes = listHistoryChanges(bird.history).map((change, index) =>
    index === 0 ? { ...change, ...arrival } : change,
  );
  return replayChanges(bird, changes);
}

export function applyEntryDate(bird: Bird, entry: BirdHistoryEntry, date: LocalDate): Bird {
  const entryIndex = requireEntryIndex(bird, entry);
  requireDateInOrder(bird, entryIndex, date);
  const history = [...bird.history];
  history[entryIndex] = { ...entry, date };
  return { ...bird, history };
}

/** Returns `bird` as if the change in `entry` had never been recorded. */
export function removeHistoryEntry(bird: Bird, entry: BirdHistoryEntry): Bird {
  const entryIndex = requireEntryIndex(bird, entry);
  const changes = listHistoryChanges(bird.history).filter((_, index) => index !== entryIndex);
  return replayChanges(bird, changes);
}

/** Refuses a `hatchDate` after the first dated history entry. */
export function applyHatchDate(bird: Bird, hatchDate: LocalDate | null): Bird {
  if (hatchDate && bird.history.some(({ date }) => date !== null && date < hatchDate)) {
    throw new Refusal('invalidInput', `${bird.name}’s history starts before then.`, 'hatchDate');
  }
  return { ...bird, hatchDate };
}

/** Replaces `flockId` throughout the history. A null `replacementId` marks the flock as deleted. */
export function replaceHistoryFlock(
  bird: Bird,
  flockId: string,
  replacementId: string | null,
): Bird {
  const history = bird.history.map((entry) =>
    entry.flockId === flockId ? { ...entry, flockId: replacementId } : entry,
  );
  return replayChanges(bird, listHistoryChanges(history));
}
