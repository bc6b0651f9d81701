import Papa from 'papaparse';

import { ESCAPED_TEXT } from '../spreadsheet/text-escape';

/** A number is written as it is. A string is escaped where necessary. The rest are blank. */
export type CsvCell = string | number | null | undefined;

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

export function formatCsvRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { escapeFormulae: ESCAPED_TEXT, newline: LINE_END }) + LINE_END;
}

/** Returns the start of a file: the byte order mark and the header line. */
export function formatCsvHeader(columnNames: string[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([columnNames]);
}
