import { useMemo } from 'react';

import type { CareRecords } from '@/domain/care-history';
import { useRecords } from '@/store/hooks';

/** The result keeps its identity until one of its tables changes. */
export function useCareRecords(): CareRecords {
  const birds = useRecords('birds');
  const chickBatches = useRecords('chickBatches');
  const healthEvents = useRecords('healthEvents');
  const vaccinations = useRecords('vaccinations');
  return useMemo(
    () => ({ birds, chickBatches, healthEvents, vaccinations }),
    [birds, chickBatches, healthEvents, vaccinations],
  );
}
