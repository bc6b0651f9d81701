import { groupBy } from '@/domain/collections';
import type { DayTable, DayTypes, RecordTable, RecordTypes } from '@/domain/dataset';
import { compareByDate, type LocalDate } from '@/domain/dates';
import type { Settings } from '@/domain/schemas/settings';

import type { DeviceStateKey } from './device-state';
import type { JsonTables } from './json-tables';
import { getMonthRowId, readMonthRow } from './month-rows';
import { SETTINGS_ROW_ID, type StoreReader } from './reader';

export interface DayKey {
  flockId: string;
  date: LocalDate;
}

/** The writes available to a command. They do not validate; the command does. */
export interface Transaction extends StoreReader {
  putRecord<Table extends RecordTable>(table: Table, record: RecordTypes[Table]): void;
  deleteRecord(table: RecordTable, id: string): void;
  putDays<Table extends DayTable>(table: Table, days: readonly DayTypes[Table][]): void;
  deleteDays(table: DayTable, keys: readonly DayKey[]): void;
  clearTable(table: RecordTable | DayTable): void;
  putSettings(settings: Settings): void;
  putDeviceState<Value>(key: DeviceStateKey<Value>, value: Value): void;
}

function groupByMonthRow<Day extends DayKey>(days: readonly Day[]): Map<string, Day[]> {
  return groupBy(days, (day) => getMonthRowId(day.flockId, day.date));
}

export function createTransaction(tables: JsonTables, reader: StoreReader): Transaction {
  function updateMonthRow(
    table: DayTable,
    rowId: string,
    update: (daysByDate: Map<LocalDate, DayKey>) => void,
  ): void {
    const daysByDate = new Map<LocalDate, DayKey>(
      readMonthRow(tables, table, rowId).map((day) => [day.date, day]),
    );
    update(daysByDate);
    const days = [...daysByDate.values()].sort(compareByDate);
    if (days.length === 0) tables.deleteRow(table, rowId);
    else tables.writeRow(table, rowId, days);
  }

  return {
    ...reader,
    putRecord: (table, record) => tables.writeRow(table, record.id, record),
    deleteRecord: (table, id) => tables.deleteRow(table, id),

    putDays(table, days) {
      for (const [rowId, monthDays] of groupByMonthRow(days)) {
        updateMonthRow(table, rowId, (daysByDate) =>
          monthDays.forEach((day) => daysByDate.set(day.date, day)),
        );
      }
    },

    deleteDays(table, keys) {
      for (const [rowId, monthKeys] of groupByMonthRow(keys)) {
        updateMonthRow(table, rowId, (daysByDate) =>
          monthKeys.forEach((key) => daysByDate.delete(key.date)),
        );
      }
    },

    clearTable: (table) =>
      tables.listRowIds(table).forEach((rowId) => tables.deleteRow(table, rowId)),
    putSettings: (settings) => tables.writeRow('settings', SETTINGS_ROW_ID, settings),
    putDeviceState: (key, value) => tables.writeRow('settings', key.rowId, value),
  };
}
