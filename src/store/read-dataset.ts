import { DAY_TABLES, RECORD_TABLES, type Dataset } from '@/domain/dataset';

import type { StoreReader } from './reader';

/** Returns a consistent, immutable view of every record. It decodes every stored row. */
export function readDataset(reader: StoreReader): Dataset {
  return Object.fromEntries([
    ...RECORD_TABLES.map((table) => [table, reader.listRecords(table)]),
    ...DAY_TABLES.map((table) => [table, reader.listDays(table)]),
    ['settings', reader.getSettings()],
  ]);
}
