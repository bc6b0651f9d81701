import type { AnySchema, InferType } from 'yup';

import type { LocalDate } from '@/domain/dates';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { memoize } from '@/domain/memoize';
import { catchRefusal, Refusal } from '@/domain/refusal';
import { nameSchema, pastDateSchema } from '@/domain/schemas/fields';
import { normalizeName, truncateText } from '@/domain/text';
import { validateInput } from '@/domain/validation';

import { formatDateFields, parseDate, type DateOrder } from './parse-date';

const PLACEHOLDER = /^(?:[-–—.?]*|#?n\/?a|nan|null|unknown)$/i;

/** Returns true for a blank cell, and for text that stands for one, such as "n/a". */
export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER.test(cell);
}

export function createCellRefusal(cell: string, cause: string): Refusal {
  return new Refusal('invalidInput', `“${truncateText(cell, MAX_NAME_LENGTH)}”: ${cause}`);
}

/** Like `validateInput`, with a refusal that quotes the `cell` from which `value` was read. */
export function validateCell<Schema extends AnySchema>(
  schema: Schema,
  cell: string,
  value: unknown = cell,
  today: LocalDate | null = null,
): InferType<Schema> {
  const result = catchRefusal(() => validateInput(schema, value, today));
  if (!result.ok) throw createCellRefusal(cell, result.refusal.message);
  return result.value;
}

/** Returns the past date in `cell`, or throws a `Refusal`. `defaultYear` completes "10 March". */
export function readDateCell(
  cell: string,
  order: DateOrder,
  today: LocalDate,
  defaultYear?: number,
): LocalDate {
  if (!cell) throw new Refusal('invalidInput', 'This line has no date.');
  const fields = parseDate(cell)?.[order];
  if (!fields) throw createCellRefusal(cell, 'This can’t be read as a date.');
  const year = fields.year ?? defaultYear;
  if (year === undefined) throw createCellRefusal(cell, 'This date has no year.');
  return validateCell(pastDateSchema, cell, formatDateFields(fields, year), today);
}

/** Returns a function that validates a name, and maps every spelling of it to the first one seen. */
export function createNameReader(): (cell: string) => string {
  const spellings = new Map<string, string>();
  return memoize((cell: string) => {
    const key = normalizeName(cell);
    const name = spellings.get(key) ?? validateCell(nameSchema, cell);
    spellings.set(key, name);
    return name;
  });
}
