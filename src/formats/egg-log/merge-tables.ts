import { groupBy } from '@/domain/collections';
import { normalizeName } from '@/domain/text';

import type { LogTable } from './find-tables';

/** Equal for tables with the same subject, and the same headings in the same columns. */
export function getTableKey({ headings, dateIndex, subject }: LogTable): string {
  const keys = headings.map((heading, index) =>
    index === dateIndex ? '' : normalizeName(heading),
  );
  return `${subject}\t${dateIndex}\t${keys.join('\t')}`.trimEnd();
}

/** Joins the tables that have the same key. */
export function mergeTables(tables: readonly LogTable[]): LogTable[] {
  return [...groupBy(tables, getTableKey).values()].flatMap((group) => {
    const [firstTable] = group;
    return firstTable ? [{ ...firstTable, rows: group.flatMap((table) => table.rows) }] : [];
  });
}
