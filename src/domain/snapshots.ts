import { groupBy } from './collections';
import { countDaysBetween, type LocalDate } from './dates';
import { getWeekStart } from './months';

export const DAILY_SNAPSHOT_COUNT = 7;
export const WEEKLY_SNAPSHOT_COUNT = 4;

/** How long a restore can be undone, which is the least time that the snapshot from before it is kept. */
export const RESTORE_UNDO_DAYS = 30;

const FILE_NAME_PATTERN = /^(\d{4}-\d{2}-\d{2})\.[\w-]+\.(automatic|beforeRestore)\.zip$/;
const MONDAY = 1;

export type SnapshotKind = 'automatic' | 'beforeRestore';

export interface Snapshot {
  fileName: string;
  date: LocalDate;
  kind: SnapshotKind;
}

export function getSnapshotFileName(date: LocalDate, id: string, kind: SnapshotKind): string {
  return `${date}.${id}.${kind}.zip`;
}

/** Returns the snapshots among `fileNames`, newest first. */
export function parseSnapshotFileNames(fileNames: readonly string[]): Snapshot[] {
  return [...fileNames]
    .sort()
    .reverse()
    .flatMap((fileName) => {
      const [, date, kind] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      return date ? [{ fileName, date, kind: kind as SnapshotKind }] : [];
    });
}

export function canUndoRestore(restoreDate: LocalDate, today: LocalDate): boolean {
  return countDaysBetween(restoreDate, today) <= RESTORE_UNDO_DAYS;
}

/**
 * Lists the snapshots to delete from `snapshots`, which is sorted newest first. Only one that is
 * older than a full set of daily snapshots expires, so neither a pause in use nor a clock that
 * jumps ahead deletes any. One dated after `today` is retained, and is not part of that set.
 */
export function listExpiredSnapshots(snapshots: readonly Snapshot[], today: LocalDate): Snapshot[] {
  const oldestDaily = snapshots
    .filter(({ kind, date }) => kind === 'automatic' && date <= today)
    .at(DAILY_SNAPSHOT_COUNT - 1);
  if (!oldestDaily) return [];

  const olderSnapshots = snapshots.filter(({ date }) => date < oldestDaily.date);
  const weeks = groupBy(
    olderSnapshots.filter(({ kind }) => kind === 'automatic'),
    ({ date }) => getWeekStart(date, MONDAY),
  );
  return [
    // Each of the latest weeks retains its oldest snapshot.
    ...[...weeks.values()].flatMap((week, weekIndex) =>
      weekIndex < WEEKLY_SNAPSHOT_COUNT ? week.slice(0, -1) : week,
    ),
    ...olderSnapshots.filter(
      ({ kind, date }) => kind === 'beforeRestore' && !canUndoRestore(date, today),
    ),
  ];
}
