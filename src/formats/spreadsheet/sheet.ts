import type { LocalDate } from '@/domain/dates';

export interface SheetRow {
  /** The row's number in a spreadsheet program, from 1. */
  lineNumber: number;
  /** Trimmed text. A workbook's date cell is `YYYY-MM-DD`. */
  cells: readonly string[];
}

export interface Sheet {
  /** Empty for a text file. */
  name: string;
  /** Excludes blank rows. */
  rows: readonly SheetRow[];
}

export interface RefusedLine {
  sheetName: string;
  row: SheetRow;
  cause: string;
}

/** A date as the file has it, and as it is read. */
export interface ParsedDate {
  cell: string;
  date: LocalDate;
}

/** A column and the field that it is read as. */
export interface MappedColumn<Role> {
  heading: string;
  sampleCells: readonly string[];
  role: Role;
}

/** Returns an empty string for a column that the row lacks, such as index -1. */
export function getCell(row: SheetRow, columnIndex: number): string {
  return row.cells[columnIndex] ?? '';
}

export function listColumnIndexes(rows: readonly SheetRow[]): number[] {
  const length = rows.reduce((width, row) => Math.max(width, row.cells.length), 0);
  return Array.from({ length }, (_, index) => index);
}

/** Returns the first `maxCount` cells of a column that are not blank. */
export function sampleColumn(
  rows: readonly SheetRow[],
  columnIndex: number,
  maxCount = 100,
): string[] {
  const cells: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, columnIndex);
    if (cell) cells.push(cell);
    if (cells.length === maxCount) break;
  }
  return cells;
}

export function listRoles<Role>(columns: readonly MappedColumn<Role>[]): Role[] {
  return columns.map((column) => column.role);
}

export function applyRoles<Role>(
  columns: readonly MappedColumn<Role>[],
  roles: readonly Role[],
): MappedColumn<Role>[] {
  return columns.map((column, index) => ({ ...column, role: roles[index] ?? column.role }));
}
