import { DAY_TABLES, RECORD_TABLES, type Dataset } from '@/domain/dataset';
import { getToday } from '@/domain/dates';
import type { Job } from '@/domain/job';
import { splitRange } from '@/domain/split-range';

import type { StoreReader } from './reader';

const DAYS_PER_STEP = 61;

/** Returns a consistent, immutable view of every record. It decodes every stored row. */
export function readDataset(reader: StoreReader): Dataset {
  return Object.fromEntries([
    ...RECORD_TABLES.map((table) => [table, reader.listRecords(table)]),
    ...DAY_TABLES.map((table) => [table, reader.listDays(table)]),
    ['settings', reader.getSettings()],
  ]);
}

/** Like `readDataset`, but first decodes the rows in small steps, so that the final read is short. */
export async function readDatasetInSteps(reader: StoreReader, job: Job): Promise<Dataset> {
  for (const table of RECORD_TABLES) {
    await job.reportProgress(0);
    reader.listRecords(table);
  }
  const today = getToday();
  const steps = DAY_TABLES.flatMap((table) =>
    splitRange({ start: reader.getFirstDate(table) ?? today, end: today }, DAYS_PER_STEP).map(
      (range) => ({ table, range }),
    ),
  );
  for (const [index, { table, range }] of steps.entries()) {
    reader.listDays(table, { range });
    await job.reportProgress(index / steps.length);
  }
  return readDataset(reader);
}

/** Returns whether no record has changed since `readDataset` returned `dataset`. */
export function isCurrentDataset(reader: StoreReader, dataset: Dataset): boolean {
  return Object.entries(readDataset(reader)).every(
    ([table, rows]) => rows === dataset[table as keyof Dataset],
  );
}

/** Returns whether there is any record besides flocks and weather, which the app adds by itself. */
export function hasRecords(reader: StoreReader): boolean {
  return (
    reader.getFirstDate('eggDays') !== undefined ||
    RECORD_TABLES.some((table) => table !== 'flocks' && reader.listRecords(table).length > 0)
  );
}
