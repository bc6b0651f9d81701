import { filterByPreference, findMaxBy } from '@/domain/ranking';
import { Refusal } from '@/domain/refusal';

import type { Sheet, SheetRow } from '../spreadsheet/sheet';
import { detectBirdRoles } from './bird-columns';

const HEADER_SEARCH_ROW_COUNT = 10;
const TOTAL_LABEL = /^total( birds| hens)?:?( \d+)?$/i;

interface BirdTable {
  sheetName: string;
  /** Empty if the sheet has no header row. */
  headings: readonly string[];
  rows: readonly SheetRow[];
}

function countKnownHeadings(cells: readonly string[]): number {
  return detectBirdRoles(cells).filter((role) => role !== 'ignored').length;
}

function readTable({ name: sheetName, rows }: Sheet): BirdTable {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter((row) => countKnownHeadings(row.cells) > 0);
  const header = findMaxBy(candidates, (row) => countKnownHeadings(row.cells));
  if (!header) return { sheetName, headings: [], rows };

  const headerText = header.cells.join();
  const bodyRows = rows
    .slice(rows.indexOf(header) + 1)
    .filter(({ cells }) => cells.join() !== headerText && !TOTAL_LABEL.test(cells[0] ?? ''));
  return { sheetName, headings: header.cells, rows: bodyRows };
}

/** Returns the table in the sheet named `sheetName`, or else the one with the most bird headings. */
export function findBirdTable(sheets: readonly Sheet[], sheetName: string | undefined): BirdTable {
  const tables = filterByPreference(sheets, [(sheet) => sheet.name === sheetName]).map(readTable);
  const filledTables = tables.filter((table) => table.rows.length > 0);
  const table = findMaxBy(filledTables, ({ headings }) => countKnownHeadings(headings));
  if (!table) throw new Refusal('invalidInput', 'There are no birds under the headings.');
  return table;
}
