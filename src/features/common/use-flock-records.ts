import { useMemo } from 'react';

import type { RecordTypes } from '@/domain/dataset';
import { useRecords } from '@/store/hooks';

type FlockTable =
  | 'awayPeriods'
  | 'birds'
  | 'chickBatches'
  | 'eggTransfers'
  | 'expenses'
  | 'feedBags'
  | 'incubations';

/** The result keeps its identity until `table` changes. It is empty without a `flockId`. */
export function useFlockRecords<Table extends FlockTable>(
  table: Table,
  flockId: string | null | undefined,
): readonly RecordTypes[Table][] {
  const records = useRecords(table);
  return useMemo(() => records.filter((record) => record.flockId === flockId), [records, flockId]);
}
