import type { LocalDate } from '@/domain/dates';
import { removeAccents } from '@/domain/text';

type OptionalText = string | null | undefined;

/** `detail` is printed below `text` in a smaller size. */
export type ReportCell = readonly [text: OptionalText, detail?: OptionalText];

export interface ReportTable {
  title: string;
  /** The width of each column in percent, by heading, in column order. */
  columnWidths: Record<string, number>;
  rows: readonly (readonly ReportCell[])[];
}

/** A printable document. Every string is plain text, never markup. */
export interface Report {
  category: string;
  title: string;
  dateText: string;
  /** Values by label. An empty value is omitted. */
  facts: Record<string, OptionalText>;
  warnings: readonly string[];
  tables: readonly ReportTable[];
  footer: string;
}

/** Returns an ASCII file name, such as "hazel-health-history-2026-06-10.pdf". */
export function getReportFileName({ title, category }: Report, date: LocalDate): string {
  const words =
    removeAccents(`${title} ${category}`)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return `${[...words, date].join('-')}.pdf`;
}
