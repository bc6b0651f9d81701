import { useMemo } from 'react';

import { detectLayingDrop, getDropLookupRange, type LayingDrop } from '@/domain/laying/drop';
import type { EggDay } from '@/domain/schemas/egg-day';
import { useStoreSelector } from '@/store/hooks';
import type { DayFilter, StoreReader } from '@/store/reader';
import { useToday } from '@/ui/use-today';

import { useFlockRecords } from '../common/use-flock-records';

/** Unlike `listDays`, the selector returns the same array after a write outside `filter`. */
function createEntriesSelector(filter: DayFilter): (reader: StoreReader) => readonly EggDay[] {
  let cachedEntries: readonly EggDay[] = [];
  return (reader) => {
    const entries = reader.listDays('eggDays', filter);
    const isUnchanged =
      entries.length === cachedEntries.length &&
      entries.every((entry, index) => entry === cachedEntries[index]);
    if (!isUnchanged) cachedEntries = entries;
    return cachedEntries;
  };
}

/** Reads only the days before today, so an egg tap causes no render and no new detection. */
export function useLayingDrop(flockId: string): LayingDrop | null {
  const today = useToday();
  const awayPeriods = useFlockRecords('awayPeriods', flockId);
  const selectEntries = useMemo(
    () => createEntriesSelector({ flockId, range: getDropLookupRange(today) }),
    [flockId, today],
  );
  const entries = useStoreSelector(selectEntries);
  return useMemo(
    () => detectLayingDrop({ entries, awayPeriods, today }),
    [entries, awayPeriods, today],
  );
}
