import { sumBy } from '@/domain/collections';
import { memoize } from '@/domain/memoize';
import { filterByPreference, findMaxBy } from '@/domain/ranking';

import { isWeekdayName } from '../spreadsheet/date-words';
import { isFullDate, parseDate } from '../spreadsheet/parse-date';
import { getCell, listColumnIndexes, sampleColumn, type SheetRow } from '../spreadsheet/sheet';
import { hasAnyWord, splitWords } from '../spreadsheet/words';
import { isNumberCell, parseCount } from './parse-count';
import { DATE_WORDS, PERIOD_WORDS } from './vocabulary';

export const HEADER_SEARCH_ROW_COUNT = 60;

/** Dates other than the day of laying, such as the time at which a form was sent. */
const SECONDARY_DATE_HEADING =
  /stamp|creat|updat|modif|enter|hatch|born|birth|before|expir|use by|sold|spread|week|month/i;

interface Header {
  /** Empty if the sheet has no header row. */
  headings: readonly string[];
  dateIndex: number;
  /** The index of the header's first row. */
  startIndex: number;
  /** The index of the first row after the header. */
  bodyIndex: number;
}

/** "10.3" can be a date, but is more often a measurement. */
function getDateLikelihood(cell: string): number {
  if (!parseDate(cell)) return 0;
  if (isFullDate(cell)) return isNumberCell(cell) ? 0.4 : 1;
  return isNumberCell(cell) ? 0.05 : 0.3;
}

function isTextCell(cell: string): boolean {
  return Number.isNaN(parseCount(cell, false)) && !isNumberCell(cell) && !parseDate(cell);
}

function countTextCells(row: SheetRow): number {
  return row.cells.filter(isTextCell).length;
}

/** Returns -1 if no row looks like the header of the dates in column `dateIndex`. */
function findHeaderIndex(rows: readonly SheetRow[], dateIndex: number): number {
  const hasDate = (row: SheetRow): boolean => parseDate(getCell(row, dateIndex)) !== null;
  const labelledRows = rows
    .slice(0, rows.findLastIndex(hasDate))
    .filter((row) => hasAnyWord(getCell(row, dateIndex), DATE_WORDS) && countTextCells(row) > 1);
  const [firstLabelledRow] = labelledRows;
  // A title block can hold a date of its own, so the data starts after the first date heading.
  const searchStart = firstLabelledRow ? rows.indexOf(firstLabelledRow) : 0;
  const dataIndex = rows.findIndex((row, index) => index >= searchStart && hasDate(row));
  const width = rows[dataIndex]?.cells.filter(Boolean).length ?? 0;
  const candidates = rows.slice(searchStart, dataIndex).filter((row) => {
    const isTitle = width > 1 && !row.cells.slice(1).some(Boolean);
    return !isTitle && countTextCells(row) > 0;
  });
  const preferredRows = filterByPreference(candidates.reverse(), [
    (row) => labelledRows.includes(row),
  ]);
  const header = findMaxBy(preferredRows, countTextCells);
  return header ? rows.indexOf(header) : -1;
}

function readHeader(rows: readonly SheetRow[], dateIndex: number): Header {
  const startIndex = findHeaderIndex(rows, dateIndex);
  const header = rows[startIndex];
  const nextRow = rows[startIndex + 1];
  if (!header || !nextRow) return { headings: [], dateIndex, startIndex: 0, bodyIndex: 0 };

  // A merged heading, such as "Hens", has its columns' own headings in the row below.
  const hasSubheadings =
    !getCell(nextRow, dateIndex) &&
    nextRow.cells.some((cell, index) => isTextCell(cell) && !getCell(header, index));
  if (!hasSubheadings)
    return { headings: header.cells, dateIndex, startIndex, bodyIndex: startIndex + 1 };
  const headings = listColumnIndexes([header, nextRow]).map(
    (index) => getCell(nextRow, index) || getCell(header, index),
  );
  return { headings, dateIndex, startIndex, bodyIndex: startIndex + 2 };
}

/** Without a year, the heading must tell "10.3" from a weight and "Mar-25" from a whole month. */
function isColumnOfDays(rows: readonly SheetRow[], { headings, dateIndex }: Header): boolean {
  const heading = headings[dateIndex] ?? '';
  const dateCells = sampleColumn(rows, dateIndex).filter(parseDate);
  if (dateCells.some(isFullDate) || hasAnyWord(heading, DATE_WORDS)) return true;
  return !dateCells.every(isNumberCell) && !hasAnyWord(heading, PERIOD_WORDS);
}

function hasColumnPerWeekday({ headings }: Header): boolean {
  return headings.filter((heading) => isWeekdayName(splitWords(heading).join())).length >= 7;
}

/** Finds a sheet's date column and the header above it. Returns undefined if it has no dates. */
export function findHeader(sheetRows: readonly SheetRow[]): Header | undefined {
  const rows = sheetRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const getLikelihood = memoize(getDateLikelihood);
  const scores = listColumnIndexes(rows).map((index) =>
    sumBy(rows, (row) => getLikelihood(getCell(row, index))),
  );
  const bestScore = Math.max(0, ...scores);
  const hasDatesAcross =
    bestScore <= 1 &&
    rows.some((row) => row.cells.filter((cell) => getLikelihood(cell) === bestScore).length > 2);
  if (bestScore === 0 || hasDatesAcross) return undefined;

  const headers = scores
    .flatMap((score, index) => (score >= bestScore / 2 ? [readHeader(rows, index)] : []))
    .filter((header) => isColumnOfDays(rows, header) && !hasColumnPerWeekday(header));
  return filterByPreference(headers, [
    ({ headings, dateIndex }) => !SECONDARY_DATE_HEADING.test(headings[dateIndex] ?? ''),
    ({ headings, dateIndex }) => hasAnyWord(headings[dateIndex] ?? '', DATE_WORDS),
  ])[0];
}
