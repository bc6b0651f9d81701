import { memoize } from '@/domain/memoize';
import { Refusal } from '@/domain/refusal';

import { createCellRefusal } from '../spreadsheet/cell-values';
import { isFullDate } from '../spreadsheet/parse-date';
import { getCell } from '../spreadsheet/sheet';
import { hasAnyWord } from '../spreadsheet/words';
import type { EggColumnRole } from './column-roles';
import type { LogRow } from './find-tables';
import { isSummaryLabel } from './row-labels';
import { TOTAL_WORDS, UNRELATED_WORDS } from './vocabulary';

/** A column that says what each line records, such as "Laid", "Sold" or "Feed". */
const CATEGORY_HEADING = /^(type|category|event|action|activity|transaction|what)$/i;

/** Returns true if an unquoted delimiter, in a note or in "March 13, 2025", may have moved a count. */
function hasShiftedCells(
  row: LogRow,
  headings: readonly string[],
  roles: readonly EggColumnRole[],
): boolean {
  const isTextFileWithHeader = row.sheetName === '' && headings.length > 0;
  if (!isTextFileWithHeader || !row.cells.slice(headings.length).some(Boolean)) return false;
  const lastUsedIndex = roles.findLastIndex((role) => role !== 'ignored');
  return (
    roles.slice(0, lastUsedIndex).includes('ignored') ||
    !isFullDate(getCell(row, roles.indexOf('date')))
  );
}

/** Returns a function that throws a `Refusal` for a dated row whose number is not eggs laid. */
export function createRowChecker(
  headings: readonly string[],
  roles: readonly EggColumnRole[],
): (row: LogRow) => void {
  const categoryIndex = headings.findIndex((heading) => CATEGORY_HEADING.test(heading));
  const isTotalLabel = memoize(
    (cell: string) => hasAnyWord(cell, TOTAL_WORDS) && isSummaryLabel(cell),
  );
  const isUnrelatedCategory = memoize((cell: string) => hasAnyWord(cell, UNRELATED_WORDS));

  return (row) => {
    if (hasShiftedCells(row, headings, roles)) {
      throw new Refusal(
        'invalidInput',
        'This line has more cells than there are headings. Put quotation marks around text with a comma.',
      );
    }
    const category = getCell(row, categoryIndex);
    if (isUnrelatedCategory(category)) throw createCellRefusal(category, 'These aren’t eggs laid.');

    // A label followed by an ignored value belongs to a block of statistics beside the log.
    const isSubtotal = row.cells.some(
      (cell, index) =>
        isTotalLabel(cell) && !(roles[index + 1] === 'ignored' && getCell(row, index + 1)),
    );
    if (isSubtotal) throw new Refusal('invalidInput', 'This looks like a total of other lines.');
  };
}
