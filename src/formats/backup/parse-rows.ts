import type { AnySchema, InferType } from 'yup';

import type { Job } from '@/domain/job';
import { catchRefusal } from '@/domain/refusal';
import { validateInput } from '@/domain/validation';

import { createContentRefusal, formatRowLocation } from './refusals';

export type JsonObject = Record<string, unknown>;

/** Validates `value`. Future dates pass, since the backup can come from a later time zone. */
export function parseValue<Schema extends AnySchema>(
  schema: Schema,
  value: unknown,
  location: string,
): InferType<Schema> {
  if (value === undefined || value === null) throw createContentRefusal(location, 'It is missing.');
  const result = catchRefusal(() => validateInput(schema, value, null));
  if (result.ok) return result.value;
  const { field, message } = result.refusal;
  throw createContentRefusal(field ? `${location}, ${field}` : location, message);
}

export function getList(json: JsonObject, listName: string): unknown[] {
  const rows = json[listName];
  if (!Array.isArray(rows)) throw createContentRefusal(listName, 'This list is missing.');
  return rows;
}

export function getDayKey(row: { flockId?: unknown; date?: unknown }): string {
  return `${row.flockId}/${row.date}`;
}

/** Validates each row of a list, and refuses two rows with one id, or with one flock and date. */
export async function parseList<Schema extends AnySchema>(
  json: JsonObject,
  listName: string,
  schema: Schema,
  job: Job,
): Promise<InferType<Schema>[]> {
  const rows = getList(json, listName);
  const rowsByKey = new Map<string, InferType<Schema>>();
  for (const [rowIndex, value] of rows.entries()) {
    await job.reportProgress(rowIndex / rows.length);
    const location = formatRowLocation(listName, rowIndex);
    const row = parseValue(schema, value, location);
    const key = row.id ?? getDayKey(row);
    if (rowsByKey.has(key)) throw createContentRefusal(location, 'It appears twice.');
    rowsByKey.set(key, row);
  }
  return [...rowsByKey.values()];
}
