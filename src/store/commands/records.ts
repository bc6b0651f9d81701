import { RECORD_SCHEMAS, type RecordTable, type RecordTypes } from '@/domain/dataset';
import { getToday } from '@/domain/dates';
import { Refusal } from '@/domain/refusal';
import { validateInput } from '@/domain/validation';

import type { StoreReader } from '../reader';
import type { Transaction } from '../transaction';

/** Returns the record, or throws a `notFound` refusal. */
export function requireRecord<Table extends RecordTable>(
  reader: StoreReader,
  table: Table,
  id: string,
): RecordTypes[Table] {
  const record = reader.getRecord(table, id);
  if (!record) {
    throw new Refusal(
      'notFound',
      `This ${table === 'flocks' ? 'flock' : 'record'} no longer exists.`,
    );
  }
  return record;
}

/**
 * Validates `input` against the table's schema, checks that its flock exists, and stores it.
 * A stored record that already has a future date, from a wrong clock or a later time zone, may
 * keep future dates: it could otherwise not be edited at all.
 */
export function putValidRecord<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  input: Partial<RecordTypes[Table]>,
): RecordTypes[Table] {
  const schema = RECORD_SCHEMAS[table];
  const today = getToday();
  const storedRecord = input.id && transaction.getRecord(table, input.id);
  const hasFutureDate = storedRecord && !schema.isValidSync(storedRecord, { context: { today } });
  const record = validateInput(schema, input, hasFutureDate ? null : today) as RecordTypes[Table];
  if ('flockId' in record) requireRecord(transaction, 'flocks', record.flockId);
  transaction.putRecord(table, record);
  return record;
}
