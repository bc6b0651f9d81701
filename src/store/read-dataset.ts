import { DAY_TABLES, RECORD_TABLES, type Dataset, type DayTable } from '@/domain/dataset';
import { compareDates } from '@/domain/dates';
import { createJobStage, type Job } from '@/domain/job';
import { mapInStages } from '@/domain/job-iteration';

import type { StoreReader } from './reader';
import type { DayKey } from './transaction';

function readTables<Days>(
  reader: StoreReader,
  readDays: (table: DayTable) => Days,
): Omit<Dataset, DayTable> & Record<DayTable, Days> {
  return Object.fromEntries([
    ...RECORD_TABLES.map((table) => [table, reader.listRecords(table)]),
    ...DAY_TABLES.map((table) => [table, readDays(table)]),
    ['settings', reader.getSettings()],
  ]);
}

/** Returns a consistent, immutable view of every record. It decodes every stored row. */
export function readDataset(reader: StoreReader): Dataset {
  return readTables(reader, reader.listDays) as Dataset;
}

async function decodeMonths(months: readonly string[], job: Job): Promise<DayKey[]> {
  const monthDays = await mapInStages(months, job, (json): DayKey[] => JSON.parse(json));
  return monthDays.flat().sort((first, second) => compareDates(first.date, second.date));
}

/**
 * Like `readDataset`, but in small steps. The days bypass the store's cache, where ten decoded
 * years would take four times the memory of their JSON for as long as the app runs.
 */
export async function readDatasetInSteps(reader: StoreReader, job: Job): Promise<Dataset> {
  await mapInStages(RECORD_TABLES, createJobStage(job, 0, 0), (table) => reader.listRecords(table));
  const tables = readTables(reader, reader.listEncodedMonths);
  const dayTables = await mapInStages(DAY_TABLES, job, async (table, stage) => [
    table,
    await decodeMonths(tables[table], stage),
  ]);
  return { ...tables, ...Object.fromEntries(dayTables) };
}

/** Returns a function that reports whether a record or setting has changed since this call. */
export function watchDataset(reader: StoreReader): () => boolean {
  const listTables = (): unknown[] => Object.values(readTables(reader, reader.listEncodedMonths));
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
