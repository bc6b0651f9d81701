import type { LocalDate } from '@/domain/dates';

import type { DeviceStateKey } from './device-state';

export interface LastImport {
  sourceFileName: string;
  importedOn: LocalDate;
  /** The file that holds the `ImportPlan`. It can be megabytes long, so no launch reads it. */
  planFileName: string;
}

/** The import that can be undone, or null if there is none. */
export const LAST_IMPORT_STATE: DeviceStateKey<LastImport | null> = {
  rowId: 'device/lastImport',
  defaultValue: null,
};
