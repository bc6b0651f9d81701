import Papa from 'papaparse';

/** A number is written as it is. A string is always read as text. The rest are blank. */
export type CsvCell = string | number | null | undefined;

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/**
 * Matches text that needs a leading apostrophe. Papa Parse's default pattern misses text with a
 * line break. Existing apostrophes match too, so that removing one always restores the text.
 */
const FORMULA_START = /^'*[=+\-@\t\r]/;

export function formatCsvRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: LINE_END }) + LINE_END;
}

/** Returns the start of a file: the byte order mark and the header line. */
export function formatCsvHeader(columnNames: string[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([columnNames]);
}
