import { getMatchRatio } from '@/domain/collections';
import { forEachInChunks } from '@/domain/job-iteration';
import type { Job } from '@/domain/job';
import { memoize } from '@/domain/memoize';
import { normalizeName } from '@/domain/text';

import { parseDate } from '../spreadsheet/parse-date';
import { getCell, type Sheet, type SheetRow } from '../spreadsheet/sheet';
import { findHeader } from './find-header';
import { isNumberCell } from './parse-count';
import { reshapeSheet } from './reshape-sheet';
import { findYear, getTitleSubject, isPeriodLabel, isSummaryLabel } from './row-labels';
import { DATE_WORDS } from './vocabulary';

export interface LogRow extends SheetRow {
  sheetName: string;
  /** The year in the nearest title above the row, or else in the sheet's name. */
  titleYear: number | undefined;
}

/** The rows under one header, without titles and subtotals. */
export interface LogTable {
  headings: readonly string[];
  dateIndex: number;
  /** What its titles say that the first table's do not, such as "sales". Empty for the log itself. */
  subject: string;
  rows: LogRow[];
}

/** Returns the date column of `row` if it repeats the header of `table`, and otherwise -1. */
function findRepeatedDateIndex(row: SheetRow, { headings, dateIndex }: LogTable): number {
  const headingKeys = headings.map(normalizeName);
  const cellKeys = row.cells.map(normalizeName);
  const dateKey = headingKeys[dateIndex];
  if (dateKey && cellKeys.includes(dateKey)) return cellKeys.indexOf(dateKey);
  if (DATE_WORDS.has(cellKeys[dateIndex] ?? '')) return dateIndex;
  const otherKeys = cellKeys.filter((key, index) => key && index !== dateIndex);
  const isRepeated = (key: string): boolean => !isNumberCell(key) && headingKeys.includes(key);
  return getMatchRatio(otherKeys, isRepeated) > 0.5 ? dateIndex : -1;
}

/** Splits tables that stand side by side, as in "Date, Eggs, Date, Eggs". */
function splitAdjacentTables(table: LogTable): LogTable[] {
  const { headings, dateIndex, rows } = table;
  const startIndexes = [...headings.keys()].filter(
    (index) => headings[index] && headings[index] === headings[dateIndex],
  );
  if (startIndexes.length < 2) return [table];
  return startIndexes.map((start, tableIndex) => {
    const end = startIndexes[tableIndex + 1];
    return {
      ...table,
      headings: headings.slice(start, end),
      dateIndex: 0,
      rows: rows.map((row) => ({ ...row, cells: row.cells.slice(start, end) })),
    };
  });
}

/** Returns true for a title or subtotal, given a row without a date. */
function isLabelRow(row: SheetRow, dateIndex: number): boolean {
  return row.cells.some(isSummaryLabel) || isPeriodLabel(getCell(row, dateIndex));
}

/** Lists the subject of each title at the end of `rows`, from the bottom up. */
function listTrailingSubjects(rows: readonly SheetRow[]): string[] {
  const lastDataIndex = rows.findLastIndex(
    ({ cells }) => cells.filter(Boolean).length > 1 || cells.some(parseDate),
  );
  return rows
    .slice(lastDataIndex + 1)
    .map(({ cells }) => getTitleSubject(cells.join('')))
    .reverse();
}

/** Splits `sheet` at each repeated header, because a later header may add or move columns. */
export async function findTables(sheet: Sheet, job: Job): Promise<LogTable[]> {
  const rows = reshapeSheet(sheet.rows);
  const header = findHeader(rows);
  if (!header) return [];

  const isDate = memoize((cell: string) => parseDate(cell) !== null);
  const titleCells = rows.slice(0, header.bodyIndex).flatMap((row) => row.cells);
  let titleYear = findYear(sheet.name) ?? findYear(titleCells.join(' '));
  const logSubjects = new Set(['', ...listTrailingSubjects(rows.slice(0, header.startIndex))]);
  let subjects: string[] = [];
  let table: LogTable = {
    headings: header.headings,
    dateIndex: header.dateIndex,
    subject: '',
    rows: [],
  };
  const tables = [table];

  await forEachInChunks(rows.slice(header.bodyIndex), job, (row) => {
    const { lineNumber, cells } = row;
    const dateCell = getCell(row, table.dateIndex);
    if (!isDate(dateCell)) {
      const dateIndex = findRepeatedDateIndex(row, table);
      const isTitle = !cells.slice(1).some(Boolean);
      if (isTitle || dateIndex >= 0) titleYear = findYear(getCell(row, 0)) ?? titleYear;
      if (dateIndex >= 0) {
        // New titles replace the innermost ones: after "Sales" above "March", "April" is still sales.
        const newSubjects = listTrailingSubjects(table.rows);
        subjects = [...newSubjects, ...subjects.slice(newSubjects.length)];
        const subject = subjects.filter((text) => !logSubjects.has(text)).join(' ');
        table = { headings: cells, dateIndex, subject, rows: [] };
        tables.push(table);
        return;
      }
    }
    table.rows.push({ lineNumber, cells, sheetName: sheet.name, titleYear });
  });

  return tables
    .flatMap(splitAdjacentTables)
    .map(({ headings, dateIndex, subject, rows: tableRows }) => ({
      headings,
      dateIndex,
      subject,
      rows: tableRows.filter(
        (row) => isDate(getCell(row, dateIndex)) || !isLabelRow(row, dateIndex),
      ),
    }))
    .filter((candidate) => candidate.rows.length > 0);
}
