import { forEachInChunks } from '@/domain/job-iteration';
import type { Job } from '@/domain/job';
import { catchRefusal, type Result } from '@/domain/refusal';

import { getCell } from '../spreadsheet/sheet';
import type { EggColumnRole } from './column-roles';
import { correctSwappedDates, refuseMonthTotals } from './converted-dates';
import type { LogRow, LogTable } from './find-tables';
import { createRowEggsReader, type RowEggs } from './read-row-eggs';

/** A row that records eggs. Its date is still text, because reading it depends on the other rows. */
export interface LogEntry {
  row: LogRow;
  eggs: Result<RowEggs>;
  dateCell: string;
  flockCell: string;
  spreadFromCell: string;
}

function omitNullResult<Value>(result: Result<Value | null>): Result<Value> | null {
  if (!result.ok) return result;
  return result.value === null ? null : { ok: true, value: result.value };
}

/** Reads the rows of `table` that have a count. A table with no `date` role has no entries. */
export async function readEntries(
  table: LogTable,
  roles: readonly EggColumnRole[],
  birdNameKeys: ReadonlySet<string>,
  job: Job,
): Promise<LogEntry[]> {
  if (!roles.includes('date')) return [];
  const readRowEggs = createRowEggsReader(table, roles, birdNameKeys);
  const entries: LogEntry[] = [];

  await forEachInChunks(table.rows, job, (row) => {
    const eggs = omitNullResult(catchRefusal(() => readRowEggs(row)));
    if (!eggs) return;
    // A list of hens often has the date on a day's first line only, or in a merged cell.
    const previousEntry = entries.at(-1);
    const continuesDay =
      previousEntry?.row.lineNumber === row.lineNumber - 1 &&
      getCell(row, roles.indexOf('henName')) !== '';
    entries.push({
      row,
      eggs,
      dateCell: getCell(row, roles.indexOf('date')) || (continuesDay ? previousEntry.dateCell : ''),
      flockCell: getCell(row, roles.indexOf('flock')),
      spreadFromCell: getCell(row, roles.indexOf('spreadFrom')),
    });
  });
  // A table that names a hen on each line has no line for a whole month.
  return correctSwappedDates(roles.includes('henName') ? entries : refuseMonthTotals(entries));
}
