import { splitIntoChunks } from '@/domain/job-iteration';

import { formatCsvHeader, formatCsvRows, type CsvCell } from './csv-text';

export interface CsvFile {
  fileName: string;
  isEmpty: boolean;
  /** Calling each function in order produces the file's text. */
  chunkFormatters: (() => string)[];
}

/** The function that reads each cell from a row, by column name, in column order. */
type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

/** Creates a file in which each record becomes the rows that `listRows` returns for it. */
export function createExpandedCsvFile<Item, Row>(
  fileName: string,
  records: readonly Item[],
  listRows: (record: Item) => Row[],
  columns: CsvColumns<Row>,
): CsvFile {
  const cellReaders = Object.values(columns);
  function formatChunk(chunk: readonly Item[]): string {
    const rows = chunk.flatMap(listRows);
    return formatCsvRows(rows.map((row) => cellReaders.map((readCell) => readCell(row))));
  }

  const chunkFormatters = [
    () => formatCsvHeader(Object.keys(columns)),
    ...splitIntoChunks(records).map((chunk) => () => formatChunk(chunk)),
  ];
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
