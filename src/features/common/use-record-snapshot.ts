import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { RecordTable, RecordTypes } from '@/domain/dataset';
import { useStore } from '@/store/hooks';

/** Returns the record that the route's `id` parameter names, as it was when the screen opened. */
export function useRecordSnapshot<Table extends RecordTable>(
  table: Table,
): RecordTypes[Table] | undefined {
  const store = useStore();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [record] = useState(() => store.getRecord(table, id));
  return record;
}
