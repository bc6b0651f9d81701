import { DAY_TABLES, RECORD_TABLES, type Dataset, type DayTable } from '@/domain/dataset';
import { compareByDate } from '@/domain/dates';
import { createJobStage, type Job } from '@/domain/job';
import { mapInStages } from '@/domain/job-iteration';

import type { StoreReader } from './reader';
import type { DayKey } from './transaction';

/** Reads every table, with the days of each month still encoded as JSON. */
function readTables(
  reader: StoreReader,
): Omit<Dataset, DayTable> & Record<DayTable, readonly string[]> {
  return Object.fromEntries([
    ...RECORD_TABLES.map((table) => [table, reader.listRecords(table)]),
    ...DAY_TABLES.map((table) => [table, reader.listEncodedMonths(table)]),
    ['settings', reader.getSettings()],
  ]);
}

async function decodeMonths(months: readonly string[], job: Job): Promise<DayKey[]> {
  const monthDays = await mapInStages(months, job, (json): DayKey[] => JSON.parse(json));
  return monthDays.flat().sort(compareByDate);
}

/**
 * Returns a consistent view of every record. The days bypass the store's cache, where ten decoded
 * years would take four times the memory of their JSON for as long as the app runs.
 */
export async function readDatasetInSteps(reader: StoreReader, job: Job): Promise<Dataset> {
  // This fills the cache one table at a time, so that the synchronous read below is short.
  await mapInStages(RECORD_TABLES, createJobStage(job, 0, 0), (table) => reader.listRecords(table));
  const tables = readTables(reader);
  const dayTables = await mapInStages(DAY_TABLES, job, async (table, stage) => [
    table,
    await decodeMonths(tables[table], stage),
  ]);
  return { ...tables, ...Object.fromEntries(dayTables) };
}

/** Returns a function that reports whether a record or setting has changed since this call. */
export function watchDataset(reader: StoreReader): () => boolean {
  const listTables = (): unknown[] => Object.values(readTables(reader));
  const initialTables = listTables();
  return () => listTables().some((table, index) => table !== initialTables[index]);
}

/** Returns whether there is any record besides flocks and weather, which the app adds by itself. */
export function hasRecords(reader: StoreReader): boolean {
  return (
    reader.getFirstDate('eggDays') !== undefined ||
    RECORD_TABLES.some((table) => table !== 'flocks' && reader.listRecords(table).length > 0)
  );
}
