import { join } from 'node:path';

import writeXlsxFile from 'write-excel-file/universal';

type Cell = string | number | boolean | Date | null;

export function getEggLogPath(fileName: string) {
  return join(__dirname, '../fixtures/egg-logs', fileName);
}

export function createMemoryFile(content: string | Uint8Array, name = 'log.csv') {
  const bytes = Buffer.from(content);
  return {
    name,
    size: bytes.length,
    readBytes: async (offset: number, length: number) => bytes.subarray(offset, offset + length),
  };
}

/** Writes an xlsx file. A `Date` becomes a date cell that shows its UTC date and time. */
export async function writeWorkbook(rowsBySheetName: Record<string, Cell[][]>) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  const blob = await writeXlsxFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

/** Creates a log with a Date column and one row per entry of `rows`, from 13 March 2025. */
export function createLog(headings: string, rows: string) {
  const lines = rows.split(' / ').map((cells, index) => `2025-03-${13 + index},${cells}`);
  return [`Date,${headings}`, ...lines].join('\n');
}
