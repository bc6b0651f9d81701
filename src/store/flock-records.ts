import type { RecordTable, RecordTypes } from '@/domain/dataset';

import type { StoreReader } from './reader';

/** Lists the records of `table` in one flock. A table whose records have no `flockId` has none. */
export function listFlockRecords<Table extends RecordTable>(
  reader: StoreReader,
  table: Table,
  flockId: string,
): RecordTypes[Table][] {
  return reader
    .listRecords(table)
    .filter((record) => 'flockId' in record && record.flockId === flockId);
}
