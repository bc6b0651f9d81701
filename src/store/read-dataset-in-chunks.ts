import { DAY_TABLES, RECORD_TABLES, type Dataset } from '@/domain/dataset';
import { getToday, getYear, getYearRange } from '@/domain/dates';
import type { Job } from '@/domain/job';

import { readDataset } from './read-dataset';
import type { StoreReader } from './reader';

/** Lists small reads that together decode the stored rows: one per record table, flock and year. */
function listChunkReads(reader: StoreReader): (() => unknown)[] {
  const today = getToday();
  const chunkReads = RECORD_TABLES.map((table) => (): unknown => reader.listRecords(table));
  for (const table of DAY_TABLES) {
    for (const { id: flockId } of reader.listRecords('flocks')) {
      const firstYear = getYear(reader.getFirstDate(table, flockId) ?? today);
      for (let year = firstYear; year <= getYear(today); year += 1) {
        chunkReads.push(() => reader.listDays(table, { flockId, range: getYearRange(year) }));
      }
    }
  }
  return chunkReads;
}

/**
 * Like `readDataset`, without a long block of the UI. The chunks only fill the reader's cache of
 * decoded rows. The result comes from one final read, so it is consistent despite concurrent changes.
 */
export async function readDatasetInChunks(reader: StoreReader, job: Job): Promise<Dataset> {
  const chunkReads = listChunkReads(reader);
  for (const [index, readChunk] of chunkReads.entries()) {
    readChunk();
    await job.reportProgress((index + 1) / chunkReads.length);
  }
  return readDataset(reader);
}
