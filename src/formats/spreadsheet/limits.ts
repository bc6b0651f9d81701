import { Refusal } from '@/domain/refusal';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
const MAX_UNPACKED_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 200_000;
/** Role detection compares every pair of columns. */
const MAX_COLUMN_COUNT = 250;

function requireWithinLimit(value: number, limit: number, cause: string): void {
  if (value > limit) {
    throw new Refusal('invalidInput', `${cause} Split it, say by year, and import each part.`);
  }
}

export function checkFileSize(byteCount: number): void {
  requireWithinLimit(byteCount, MAX_FILE_BYTES, 'This file is larger than 20 MB.');
}

export function checkUnpackedSize(byteCount: number): void {
  requireWithinLimit(byteCount, MAX_UNPACKED_BYTES, 'This workbook unpacks to more than 100 MB.');
}

/** `rowCount` includes the header row, which does not count towards the limit. */
export function checkRowCount(rowCount: number): void {
  requireWithinLimit(rowCount - 1, MAX_ROW_COUNT, 'This file has more than 200,000 rows.');
}

/** Returns `cells` without the blank ones past the column limit. Refuses a filled one there. */
export function limitColumns(cells: readonly string[]): string[] {
  const columnCount = cells.findLastIndex(Boolean) + 1;
  requireWithinLimit(columnCount, MAX_COLUMN_COUNT, 'This file has more than 250 columns.');
  return cells.slice(0, MAX_COLUMN_COUNT);
}
