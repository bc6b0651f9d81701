import { formatCsvHeader, formatCsvRows, type CsvCell } from './csv-text';

/** Bounds the work between two progress reports. */
const RECORDS_PER_CHUNK = 150;

export interface CsvFile {
  fileName: string;
  isEmpty: boolean;
  /** Calling each function in order produces the file's text. */
  chunkFormatters: (() => string)[];
}

/** The function that reads each cell from a row, by column name, in column order. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

/** Creates a file in which each record becomes the rows that `listRows` returns for it. */
export function createExpandedCsvFile<Item, Row>(
  fileName: string,
  records: readonly Item[],
  listRows: (record: Item) => Row[],
  columns: CsvColumns<Row>,
): CsvFile {
  const cellReaders = Object.values(columns);
  const chunkFormatters = [() => formatCsvHeader(Object.keys(columns))];
  for (let start = 0; start < records.length; start += RECORDS_PER_CHUNK) {
    chunkFormatters.push(() => {
      const rows = records.slice(start, start + RECORDS_PER_CHUNK).flatMap(listRows);
      return formatCsvRows(rows.map((row) => cellReaders.map((readCell) => readCell(row))));
    });
  }
  return { fileName, isEmpty: records.length === 0, chunkFormatters };
}

/** Creates a file with one row per record. */
export function createCsvFile<Row>(
  fileName: string,
  records: readonly Row[],
  columns: CsvColumns<Row>,
): CsvFile {
  return createExpandedCsvFile(fileName, records, (record) => [record], columns);
}
