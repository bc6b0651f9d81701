import type { DayTable, DayTypes } from '@/domain/dataset';
import { getMonth, type DateRange, type LocalDate } from '@/domain/dates';

import type { JsonTables } from './json-tables';

/**
 * A day table has one row per flock and month, which holds that month's days in ascending order.
 * Ten years are 120 rows to load, and a tap rewrites one row of bounded size.
 */
export function getMonthRowId(flockId: string, date: LocalDate): string {
  return `${getMonth(date)}/${flockId}`;
}

/** Lists the row ids of `flockId`, or of all flocks if it is undefined, in ascending month order. */
export function listMonthRowIds(
  tables: JsonTables,
  table: DayTable,
  flockId: string | undefined,
): readonly string[] {
  return tables.cacheQuery(
    table,
    `rowIds/${flockId}`,
    () =>
      tables
        .listRowIds(table)
        .filter((rowId) => flockId === undefined || rowId.endsWith(`/${flockId}`))
        .sort(),
    () => false,
  );
}

/** An undefined `range` includes every month. */
export function isMonthRowInRange(rowId: string, range: DateRange | undefined): boolean {
  const month = getMonth(rowId);
  return !range || (getMonth(range.start) <= month && month <= getMonth(range.end));
}

export function readMonthRow<Table extends DayTable>(
  tables: JsonTables,
  table: Table,
  rowId: string,
): readonly DayTypes[Table][] {
  return tables.readRow<DayTypes[Table][]>(table, rowId) ?? [];
}
