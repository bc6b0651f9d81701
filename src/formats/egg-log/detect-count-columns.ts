import { sumBy } from '@/domain/collections';
import { filterByPreference } from '@/domain/ranking';

import { hasAnyWord } from '../spreadsheet/words';
import {
  isMonotonic,
  isPeriodTotalOf,
  isRunningTotalOf,
  isSumOf,
  isUpperBoundOf,
  sumColumn,
} from './column-statistics';
import { excludeChores, listHenColumns } from './hen-columns';
import type { ColumnProfile } from './profile-columns';
import { EGG_WORDS, UNCREDITED_WORDS } from './vocabulary';

/** The steps in one direction after which a column is taken for row numbers or a running total. */
const MONOTONIC_STEP_COUNT = 3;
/** A column headed "Eggs" may rise for a week as pullets come into lay. */
const MONOTONIC_STEP_COUNT_FOR_COUNTS = 15;

type Columns = readonly ColumnProfile[];

export interface CountColumns {
  total?: ColumnProfile;
  hens: Columns;
  subtotals: Columns;
}

function excludeColumn(columns: Columns, excludedColumn: ColumnProfile): Columns {
  return columns.filter((column) => column !== excludedColumn);
}

function isTotalOfSeveralRows(column: ColumnProfile, addends: Columns): boolean {
  return isRunningTotalOf(column, addends) || isPeriodTotalOf(column, addends);
}

function isCumulative(column: ColumnProfile, columns: Columns, addends: Columns): boolean {
  const addendGroups = [addends, ...excludeColumn(columns, column).map((other) => [other])];
  if (column.kind === 'count') return isMonotonic(column, MONOTONIC_STEP_COUNT_FOR_COUNTS);
  if (isSumOf(column, addends)) return false;
  return (
    isMonotonic(column, MONOTONIC_STEP_COUNT) ||
    addendGroups.some((group) => isTotalOfSeveralRows(column, group))
  );
}

/** Returns the one column among `candidates` that holds all the eggs, if that is clear. */
function chooseTotal(candidates: Columns, addends: Columns): ColumnProfile | undefined {
  const isEggCount = (column: ColumnProfile): boolean =>
    column.kind === 'count' && hasAnyWord(column.heading, EGG_WORDS);
  const [total, ...otherCandidates] = filterByPreference(candidates, [
    (column) => isSumOf(column, addends),
    (column) => isSumOf(column, [...addends, ...excludeColumn(candidates, column)]),
    (column) => column.kind !== 'possibleCount',
    // "Eggs" outranks "Quantity". "Total" does not, because it can be the eggs in stock.
    (column) => column.kind === 'total' || isEggCount(column) || !candidates.some(isEggCount),
  ]);
  return total && otherCandidates.every((other) => isSumOf(total, [other])) ? total : undefined;
}

/** Beside a total, a column of ones may as well record a chore, so the sums must support hens. */
function addBreakdown(total: ColumnProfile, hens: Columns, subtotals: Columns): CountColumns {
  if (isSumOf(total, hens) && subtotals.some(sumColumn)) return { total, hens, subtotals: [] };
  if (isSumOf(total, [...hens, ...subtotals])) return { total, hens, subtotals };
  const coversMostEggs = sumBy(hens, sumColumn) >= sumColumn(total) / 2;
  const areHens =
    hens.length > 1 && (total.kind === 'total' || (coversMostEggs && isUpperBoundOf(total, hens)));
  return {
    total,
    hens: areHens ? hens : hens.filter((hen) => hen.isKnownBird),
    subtotals: total.kind === 'total' ? subtotals : [],
  };
}

/** Sorts the columns that may hold eggs. Returns null if the keeper has to say which do. */
export function detectCountColumns(columns: Columns): CountColumns | null {
  const hens = listHenColumns(columns);
  const subtotals = columns.filter(
    (column) => column.kind === 'subtotal' && !hens.includes(column),
  );
  const addends = [...hens, ...subtotals];
  const remainingColumns = columns.filter(
    (column) => !addends.includes(column) && !isCumulative(column, columns, addends),
  );

  const candidates = remainingColumns.filter(
    (column) => column.kind !== 'unknown' || isSumOf(column, addends),
  );
  if (candidates.length > 0) {
    const total = chooseTotal(candidates, addends);
    if (!total) return null;
    // An exact sum shows that a column beside the hens is one too, despite its larger counts.
    const namedColumns = excludeColumn(columns, total).filter(
      (column) => column.kind === 'unknown',
    );
    const areAllHens = hens.length > 0 && isSumOf(total, [...namedColumns, ...subtotals]);
    const totalHens = excludeChores(total, areAllHens ? namedColumns : hens, subtotals);
    return addBreakdown(total, totalHens, subtotals);
  }

  const [onlyColumn, ...otherColumns] = remainingColumns;
  if (onlyColumn) {
    const isAlone = otherColumns.length === 0 && addends.length === 0;
    return isAlone ? { total: onlyColumn, hens: [], subtotals: [] } : null;
  }
  const hasUnexplainedTotal = columns.some(
    (column) => column.kind === 'total' && !isTotalOfSeveralRows(column, addends),
  );
  if (hasUnexplainedTotal || addends.length === 0) return null;
  // One column of small numbers may be a hen, a chore, or a count in another language.
  const hasSingleNewHen = hens.length === 1 && !hens[0]?.isKnownBird;
  const hasUncreditedColumn = subtotals.some(({ heading }) =>
    hasAnyWord(heading, UNCREDITED_WORDS),
  );
  return hasSingleNewHen && !hasUncreditedColumn ? null : { hens, subtotals };
}
