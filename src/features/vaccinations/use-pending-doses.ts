import { useMemo } from 'react';

import { listPendingDoses, type PendingDose } from '@/domain/doses';

import { useCareRecords } from '../health/use-care-records';

export function usePendingDoses(): readonly PendingDose[] {
  const records = useCareRecords();
  return useMemo(() => listPendingDoses(records), [records]);
}
