import { ValidationError, type AnySchema, type InferType } from 'yup';

import type { LocalDate } from './dates';
import { Refusal } from './refusal';

/**
 * Returns `input` normalized by `schema`, or throws an `invalidInput` refusal.
 * Dates after `today` are rejected; a null `today` skips that check.
 */
export function validateInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
  today: LocalDate | null,
): InferType<Schema> {
  try {
    return schema.validateSync(input, { context: { today }, stripUnknown: true });
  } catch (error) {
    if (ValidationError.isError(error))
      throw new Refusal('invalidInput', error.message, error.path);
    throw error;
  }
}
