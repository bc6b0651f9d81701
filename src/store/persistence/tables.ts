import { DAY_TABLES, RECORD_TABLES, type DayTable, type RecordTable } from '@/domain/dataset';

export type TableName = RecordTable | DayTable | 'settings';

export const TABLE_NAMES: readonly TableName[] = [...RECORD_TABLES, ...DAY_TABLES, 'settings'];

export const ROW_ID_COLUMN = 'id';

/**
 * Every row has this one cell, which holds JSON text. JSON keeps booleans, nulls and fields that
 * this version does not know, all of which separate cells under a TinyBase schema would alter.
 */
export const DATA_CELL = 'data';
