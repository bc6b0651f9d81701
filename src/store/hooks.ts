import { createContext, use, useSyncExternalStore } from 'react';

import type { DayTable, DayTypes, RecordTable, RecordTypes } from '@/domain/dataset';
import type { LocalDate } from '@/domain/dates';
import type { Flock } from '@/domain/schemas/flock';
import type { Settings } from '@/domain/schemas/settings';

import { PREMIUM_STATE, type DeviceStateKey } from './device-state';
import type { FlockStore } from './open-store';
import type { DayFilter } from './reader';

export const StoreContext = createContext<FlockStore | null>(null);

/** False inside a screen that is not focused, whose hooks then skip updates until it is. */
export const StoreUpdatesEnabledContext = createContext(true);

function subscribeToNothing(): () => void {
  return () => undefined;
}

export function useStore(): FlockStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore requires a StoreContext provider.');
  return store;
}

/** `select` must return a primitive or a stored object, never a newly built object or array. */
export function useStoreSelector<Value>(select: (store: FlockStore) => Value): Value {
  const store = useStore();
  const subscribe = use(StoreUpdatesEnabledContext) ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(store));
}

export function useRecords<Table extends RecordTable>(table: Table): readonly RecordTypes[Table][] {
  return useStoreSelector((store) => store.listRecords(table));
}

export function useRecord<Table extends RecordTable>(
  table: Table,
  id: string | null | undefined,
): RecordTypes[Table] | undefined {
  return useStoreSelector((store) => (id ? store.getRecord(table, id) : undefined));
}

export function useDays<Table extends DayTable>(
  table: Table,
  filter: DayFilter,
): readonly DayTypes[Table][] {
  return useStoreSelector((store) => store.listDays(table, filter));
}

export function useDay<Table extends DayTable>(
  table: Table,
  flockId: string,
  date: LocalDate,
): DayTypes[Table] | undefined {
  return useStoreSelector((store) => store.getDay(table, flockId, date));
}

export function useSettings(): Settings {
  return useStoreSelector((store) => store.getSettings());
}

export function useDeviceState<Value>(key: DeviceStateKey<Value>): Value {
  return useStoreSelector((store) => store.getDeviceState(key));
}

export function useIsPremium(): boolean {
  return useDeviceState(PREMIUM_STATE);
}

/** Returns undefined after the last flock is deleted. */
export function useActiveFlock(): Flock | undefined {
  return useRecord('flocks', useSettings().activeFlockId);
}
