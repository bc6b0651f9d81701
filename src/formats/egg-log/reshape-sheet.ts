import { getMonthAbbreviation, getMonthNumber } from '../spreadsheet/date-words';
import { isFullDate } from '../spreadsheet/parse-date';
import { getCell, type SheetRow } from '../spreadsheet/sheet';
import { splitWords } from '../spreadsheet/words';
import { HEADER_SEARCH_ROW_COUNT } from './find-header';
import { findYear } from './row-labels';

const YEAR_HEADING = /^(year|yr|jahr|année|año|anno|jaar)$/i;
const MONTH_HEADING = /^(month|monat|mois|mes|mese|maand)$/i;
const DAY_HEADING = /^(day|date|tag|jour|día|giorno|dag)$/i;
const DAY_OF_MONTH = /^\d\d?(\.|st|nd|rd|th)?$/;

/** Returns the header and body with one date column, or null if the layout does not apply. */
type Reshaper = (header: SheetRow, body: readonly SheetRow[]) => SheetRow[] | null;

function formatDateText(year: string, month: string, day: string): string {
  const monthNumber = getMonthNumber(splitWords(month)[0] ?? '') || Number(month);
  // A month's name keeps the order of day and month unambiguous.
  return `${day} ${getMonthAbbreviation(monthNumber) ?? month} ${findYear(month) ?? year}`.trim();
}

/** Joins Year, Month and Day columns. A blank year or month repeats the one above it. */
const joinDateColumns: Reshaper = (header, body) => {
  const yearIndex = header.cells.findIndex((cell) => YEAR_HEADING.test(cell));
  const monthIndex = header.cells.findIndex((cell) => MONTH_HEADING.test(cell));
  const dayIndex = header.cells.findIndex(
    (cell, index) => DAY_HEADING.test(cell) && DAY_OF_MONTH.test(body[0]?.cells[index] ?? ''),
  );
  if (monthIndex < 0 || dayIndex < 0) return null;

  const dateIndexes = [yearIndex, monthIndex, dayIndex];
  const replaceDateCells = ({ lineNumber, cells }: SheetRow, dateCell: string): SheetRow => ({
    lineNumber,
    cells: [dateCell, ...cells.filter((_, index) => !dateIndexes.includes(index))],
  });
  let year = '';
  let month = '';
  const rows = body.map((row) => {
    const day = getCell(row, dayIndex);
    if (!DAY_OF_MONTH.test(day)) {
      const labelCells = dateIndexes.map((index) => getCell(row, index));
      return replaceDateCells(row, labelCells.join(' ').trim());
    }
    year = getCell(row, yearIndex) || year;
    month = getCell(row, monthIndex) || month;
    return replaceDateCells(row, formatDateText(year, month, day));
  });
  return [replaceDateCells(header, 'Date'), ...rows];
};

/** Converts a calendar grid, with a row per day of the month and a column per month. */
const unpivotMonthGrid: Reshaper = (header, body) => {
  const monthIndexes = [...header.cells.keys()].filter(
    (index) => index > 0 && getMonthNumber(splitWords(getCell(header, index))[0] ?? '') > 0,
  );
  if (monthIndexes.length < 2) return null;
  const dayRows = body.filter((row) => DAY_OF_MONTH.test(getCell(row, 0)));
  // A repeated day means several grids, whose years cannot be told apart.
  const dayCount = new Set(dayRows.map((row) => getCell(row, 0))).size;
  if (dayCount === 0 || dayCount < dayRows.length) return null;

  const year = String(findYear(getCell(header, 0)) ?? '');
  const rows = monthIndexes.flatMap((index) =>
    dayRows.map((row) => ({
      lineNumber: row.lineNumber,
      cells: [formatDateText(year, getCell(header, index), getCell(row, 0)), getCell(row, index)],
    })),
  );
  return [{ ...header, cells: ['Date', 'Eggs'] }, ...rows];
};

/** Rewrites a sheet whose dates are split over several cells. Returns any other sheet unchanged. */
export function reshapeSheet(rows: readonly SheetRow[]): readonly SheetRow[] {
  for (const [index, header] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    if (rows[index + 1]?.cells.some(isFullDate)) break;
    const body = rows.slice(index + 1);
    const reshapedRows = joinDateColumns(header, body) ?? unpivotMonthGrid(header, body);
    if (reshapedRows) return [...rows.slice(0, index), ...reshapedRows];
  }
  return rows;
}
