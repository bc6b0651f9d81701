import { sumBy } from '@/domain/collections';
import { Refusal } from '@/domain/refusal';

import { createCellRefusal } from '../spreadsheet/cell-values';
import { getCell, type SheetRow } from '../spreadsheet/sheet';
import { extractHenName } from './classify-heading';
import { isExportHeader, isRowPerEgg, type EggColumnRole } from './column-roles';
import type { LogRow, LogTable } from './find-tables';
import { createHenNameSplitter } from './hen-names';
import { hasCross } from './parse-count';
import { createCountParser } from './profile-columns';
import { createRowChecker } from './row-exclusions';

export interface RowEggs {
  total: number;
  credits: readonly { henName: string; count: number }[];
}

/**
 * Returns a function that reads the eggs in one row of `table`. That function returns null for a
 * row with no entry, and throws a `Refusal` for one that it cannot read.
 */
export function createRowEggsReader(
  table: LogTable,
  roles: readonly EggColumnRole[],
  birdNameKeys: ReadonlySet<string>,
): (row: LogRow) => RowEggs | null {
  const listIndexes = (role: EggColumnRole): number[] =>
    [...roles.keys()].filter((index) => roles[index] === role);
  const addendIndexes = [...listIndexes('hen'), ...listIndexes('subtotal')];
  const henColumnNames = listIndexes('hen').map(
    (index) => extractHenName(table.headings[index] ?? '') || `Hen ${index}`,
  );
  const totalIndex = roles.indexOf('total');
  const henNameIndex = roles.indexOf('henName');
  const hasNoCountColumn = isRowPerEgg(roles);
  const isExport = isExportHeader(table.headings);
  const parseCell = createCountParser(table);
  const checkRow = createRowChecker(table.headings, roles);
  const splitHenNames = isExport
    ? (cell: string): string[] => [cell]
    : createHenNameSplitter(
        table.rows.map((row) => getCell(row, henNameIndex)),
        birdNameKeys,
      );

  function readCount(row: SheetRow, columnIndex: number): number | null {
    const cell = getCell(row, columnIndex);
    const count = parseCell(cell);
    if (count === null) return null;
    // In a flock's total, a cross more likely marks a day that nobody counted.
    const isFlockTotal = columnIndex === totalIndex && henNameIndex < 0;
    if (Number.isNaN(count) || (isFlockTotal && hasCross(cell))) {
      throw createCellRefusal(cell, 'This isn’t a number of eggs.');
    }
    if (count < 0) throw createCellRefusal(cell, 'A count can’t be negative.');
    if (!Number.isInteger(count)) throw createCellRefusal(cell, 'This isn’t a whole number.');
    return count;
  }

  return (row) => {
    const addends = addendIndexes.map((index) => readCount(row, index));
    const henNames = splitHenNames(getCell(row, henNameIndex));
    const statedTotal = hasNoCountColumn ? henNames.length : readCount(row, totalIndex);
    if (statedTotal === null && addends.every((count) => count === null)) return null;
    if (!isExport) checkRow(row);

    const total = statedTotal ?? sumBy(addends, (count) => count ?? 0);
    const credits = [
      ...henColumnNames.map((henName, index) => ({ henName, count: addends[index] ?? 0 })),
      ...henNames.map((henName) => ({ henName, count: henNames.length === 1 ? total : 1 })),
    ].filter(({ henName, count }) => henName !== '' && count > 0);
    const creditedCount = sumBy(credits, (credit) => credit.count);
    if (creditedCount > total) {
      throw new Refusal(
        'totalBelowCredits',
        `The hens’ eggs add up to ${creditedCount}, more than the total of ${total}.`,
      );
    }
    return { total, credits };
  };
}
