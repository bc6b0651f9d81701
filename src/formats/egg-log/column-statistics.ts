import { getMatchRatio, sumBy } from '@/domain/collections';

import type { ColumnProfile } from './profile-columns';

const MIN_PERIOD_ROW_COUNT = 3;

function sumRow(columns: readonly ColumnProfile[], rowIndex: number): number {
  return sumBy(columns, (column) => column.counts[rowIndex] ?? 0);
}

export function sumColumn(column: ColumnProfile): number {
  return sumBy(column.counts, (count) => count);
}

/** Returns the mean of the counts above zero. */
export function getMeanCount(column: ColumnProfile): number {
  return sumColumn(column) / Math.max(1, column.counts.filter(Boolean).length);
}

/** Returns true if `addends` add up to `column` in nearly every row. */
export function isSumOf(column: ColumnProfile, addends: readonly ColumnProfile[]): boolean {
  const ratio = getMatchRatio(column.counts, (count, index) => count === sumRow(addends, index));
  return addends.length > 0 && ratio >= 0.9;
}

export function isExactSumOf(column: ColumnProfile, addends: readonly ColumnProfile[]): boolean {
  return column.counts.every((count, index) => count === sumRow(addends, index));
}

/** Returns true if `column` is sparse and far above `addends`, as a total of each week is. */
export function isPeriodTotalOf(column: ColumnProfile, addends: readonly ColumnProfile[]): boolean {
  const rowSums = column.counts.map((_, index) => sumRow(addends, index)).filter(Boolean);
  const meanRowSum = sumBy(addends, sumColumn) / rowSums.length;
  return (
    column.counts.filter(Boolean).length * MIN_PERIOD_ROW_COUNT <= rowSums.length &&
    getMeanCount(column) >= meanRowSum * MIN_PERIOD_ROW_COUNT
  );
}

/** Returns true if `addends` add up to at most `column` in at least half of the rows. */
export function isUpperBoundOf(column: ColumnProfile, addends: readonly ColumnProfile[]): boolean {
  return getMatchRatio(column.counts, (count, index) => count >= sumRow(addends, index)) >= 0.5;
}

/** Returns true if `column` accumulates `addends`, downwards or upwards. */
export function isRunningTotalOf(
  column: ColumnProfile,
  addends: readonly ColumnProfile[],
): boolean {
  const { counts } = column;
  if (isSumOf(column, addends) || !isUpperBoundOf(column, addends)) return false;
  return [-1, 1].some((offset) => {
    const rowIndexes = [...counts.keys()].filter(
      (index) => counts[index + offset] && sumRow(addends, index) > 0,
    );
    const isAccumulated = (index: number): boolean =>
      counts[index] === (counts[index + offset] ?? 0) + sumRow(addends, index);
    return rowIndexes.length > 1 && getMatchRatio(rowIndexes, isAccumulated) >= 0.75;
  });
}

/** Returns true if `column` changes at least `minStepCount` times, always in one direction. */
export function isMonotonic(column: ColumnProfile, minStepCount: number): boolean {
  const counts = column.counts.filter(Boolean);
  const steps = counts.slice(1).map((count, index) => Math.sign(count - (counts[index] ?? 0)));
  const changes = steps.filter(Boolean);
  return changes.length >= minStepCount && new Set(changes).size === 1;
}
