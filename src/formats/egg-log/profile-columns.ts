import { getMatchRatio } from '@/domain/collections';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { memoize } from '@/domain/memoize';
import { normalizeName } from '@/domain/text';

import { isPlaceholder } from '../spreadsheet/cell-values';
import { getCell, listColumnIndexes, sampleColumn } from '../spreadsheet/sheet';
import { classifyHeading, extractHenName, type HeadingKind } from './classify-heading';
import type { LogTable } from './find-tables';
import { hasTick, isNumberCell, parseCount } from './parse-count';

const SAMPLE_ROW_COUNT = 100;
/** One egg a day, or two when a collection was missed. */
const MAX_USUAL_HEN_COUNT = 2;

export interface ColumnProfile {
  index: number;
  heading: string;
  kind: HeadingKind;
  sampleCells: readonly string[];
  /** The counts in the table's first rows, with 0 for a cell that holds none. */
  counts: readonly number[];
  /** True if at least half of the filled cells are whole numbers or marks. */
  isCountable: boolean;
  hasNumbers: boolean;
  /** True if the heading can be a name and the cells can be one hen's eggs. */
  isHenLike: boolean;
  isKnownBird: boolean;
}

/** Returns `parseCount` for the marks that `table` uses, cached by cell. */
export function createCountParser(table: LogTable): (cell: string) => number | null {
  const isCrossZero = table.rows.slice(0, SAMPLE_ROW_COUNT).some((row) => row.cells.some(hasTick));
  return memoize((cell: string) => parseCount(cell, isCrossZero));
}

/** `birdNameKeys` holds the `normalizeName` of each bird that the keeper already has. */
export function profileColumns(
  table: LogTable,
  birdNameKeys: ReadonlySet<string>,
): ColumnProfile[] {
  const parseCell = createCountParser(table);
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);

  return listColumnIndexes(table.rows).map((index) => {
    const heading = table.headings[index] ?? '';
    const sampleCells = sampleColumn(table.rows, index);
    const filledCells = sampleCells.filter((cell) => !isPlaceholder(cell));
    const wholeCounts = filledCells.map((cell) => parseCell(cell) ?? 0).filter(Number.isInteger);
    const henName = extractHenName(heading);
    const isKnownBird = birdNameKeys.has(normalizeName(henName));
    // Beside named columns, an unnamed one holds the keeper's own calculations.
    const isUnnamed = heading === '' && table.headings.length > 0;
    const headingKind = isUnnamed ? 'unrelated' : classifyHeading(heading);
    const hasHenCounts = getMatchRatio(wholeCounts, (count) => count <= MAX_USUAL_HEN_COUNT) >= 0.9;
    const isName = /[^\d\s#]/.test(henName) && henName.length <= MAX_NAME_LENGTH;
    return {
      index,
      heading,
      kind: isKnownBird ? 'unknown' : headingKind,
      sampleCells,
      counts: sampleRows.map((row) => parseCell(getCell(row, index)) || 0),
      isCountable: wholeCounts.length > 0 && wholeCounts.length >= filledCells.length / 2,
      hasNumbers: filledCells.some(isNumberCell),
      isHenLike: isName && hasHenCounts,
      isKnownBird,
    };
  });
}
