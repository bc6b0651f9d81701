import type { DayTable, DayTypes, RecordTable, RecordTypes } from '@/domain/dataset';
import { compareByDate, getMonth, isInRange, type DateRange, type LocalDate } from '@/domain/dates';
import { getMonthRange } from '@/domain/months';
import { settingsSchema, type Settings } from '@/domain/schemas/settings';

import type { DeviceStateKey } from './device-state';
import type { JsonTables } from './json-tables';
import { getMonthRowId, isMonthRowInRange, listMonthRowIds, readMonthRow } from './month-rows';

export const SETTINGS_ROW_ID = 'preferences';

const DEFAULT_SETTINGS: Settings = settingsSchema.cast({});

/** An omitted property matches every flock or every date. */
export interface DayFilter {
  flockId?: string;
  range?: DateRange;
}

/** Synchronous reads. Results are immutable, and keep their identity until their table changes. */
export interface StoreReader {
  /** Lists records in id order, which is creation order for ids from `createId`. */
  listRecords<Table extends RecordTable>(table: Table): readonly RecordTypes[Table][];
  getRecord<Table extends RecordTable>(table: Table, id: string): RecordTypes[Table] | undefined;
  /** Lists the days that have an entry, in ascending date order. */
  listDays<Table extends DayTable>(table: Table, filter?: DayFilter): readonly DayTypes[Table][];
  /** Lists each month of each flock as a JSON array of days, in ascending month order. */
  listEncodedMonths(table: DayTable): readonly string[];
  getDay<Table extends DayTable>(
    table: Table,
    flockId: string,
    date: LocalDate,
  ): DayTypes[Table] | undefined;
  /** Returns the date of the earliest entry of `flockId`, or of any flock if it is omitted. */
  getFirstDate(table: DayTable, flockId?: string): LocalDate | undefined;
  getSettings(): Settings;
  getDeviceState<Value>(key: DeviceStateKey<Value>): Value;
}

export function createReader(tables: JsonTables): StoreReader {
  function queryDays<Table extends DayTable>(
    table: Table,
    { flockId, range }: DayFilter,
  ): DayTypes[Table][] {
    const days = listMonthRowIds(tables, table, flockId)
      .filter((rowId) => isMonthRowInRange(rowId, range))
      .flatMap((rowId) => readMonthRow(tables, table, rowId))
      .filter((day) => !range || isInRange(day.date, range));
    return flockId ? days : days.sort(compareByDate);
  }

  return {
    listRecords<Table extends RecordTable>(table: Table): readonly RecordTypes[Table][] {
      return tables.cacheQuery(table, 'all', () =>
        tables
          .listRowIds(table)
          .sort()
          .map((id) => tables.readRow(table, id) as RecordTypes[Table]),
      );
    },

    getRecord: (table, id) => tables.readRow(table, id),

    listDays(table, filter = {}) {
      const queryKey = `days/${filter.flockId}/${filter.range?.start}/${filter.range?.end}`;
      return tables.cacheQuery(
        table,
        queryKey,
        () => queryDays(table, filter),
        (rowId) => isMonthRowInRange(rowId, filter.range),
      );
    },

    listEncodedMonths: (table) =>
      tables.cacheQuery(table, 'encodedMonths', () =>
        listMonthRowIds(tables, table, undefined).flatMap(
          (rowId) => tables.readJson(table, rowId) ?? [],
        ),
      ),

    getDay: (table, flockId, date) =>
      readMonthRow(tables, table, getMonthRowId(flockId, date)).find((day) => day.date === date),

    getFirstDate(table, flockId) {
      return tables.cacheQuery(table, `firstDate/${flockId}`, () => {
        const [firstRowId] = listMonthRowIds(tables, table, flockId);
        if (firstRowId === undefined) return undefined;
        const range = getMonthRange(getMonth(firstRowId));
        return queryDays(table, { flockId, range })[0]?.date;
      });
    },

    getSettings: () => tables.readRow<Settings>('settings', SETTINGS_ROW_ID) ?? DEFAULT_SETTINGS,

    getDeviceState: (key) => tables.readRow('settings', key.rowId) ?? key.defaultValue,
  };
}
