import { memoize } from '@/domain/memoize';
import { Refusal } from '@/domain/refusal';

import { createCellRefusal } from '../spreadsheet/cell-values';
import { getCell, type SheetRow } from '../spreadsheet/sheet';
import { hasAnyWord } from '../spreadsheet/words';
import type { EggColumnRole } from './column-roles';
import { isSummaryLabel } from './summary-rows';
import { TOTAL_WORDS, UNRELATED_WORDS } from './vocabulary';

/** A column that says what each line records, such as "Laid", "Sold" or "Feed". */
const CATEGORY_HEADING = /^(type|category|event|action|activity|transaction|what)$/i;

/** Returns a function that throws a `Refusal` for a dated row whose number is not eggs laid. */
export function createRowChecker(
  headings: readonly string[],
  roles: readonly EggColumnRole[],
): (row: SheetRow) => void {
  const categoryIndex = headings.findIndex((heading) => CATEGORY_HEADING.test(heading));
  const isTotalLabel = memoize(
    (cell: string) => hasAnyWord(cell, TOTAL_WORDS) && isSummaryLabel(cell),
  );
  const isUnrelatedCategory = memoize((cell: string) => hasAnyWord(cell, UNRELATED_WORDS));

  return (row) => {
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
