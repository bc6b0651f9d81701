import { getMatchRatio, sumBy } from '@/domain/collections';
import { getYear, type LocalDate } from '@/domain/dates';
import { memoize } from '@/domain/memoize';

import {
  formatDateFields,
  isFullDate,
  parseDate,
  type DateFields,
  type DateOrder,
} from '../spreadsheet/parse-date';
import type { LogEntry } from './read-entries';

const SAMPLE_ENTRY_COUNT = 100;
/** A step back by this many months starts a new year. A smaller one is a line out of order. */
const NEW_YEAR_MONTH_DROP = 3;

interface DatedEntry extends DateFields {
  entry: LogEntry;
}

function isDescending(dates: readonly DateFields[]): boolean {
  const steps = dates.map((date, index) => {
    const previous = dates[index - 1] ?? date;
    // Months wrap around, so that December to January is one step forwards.
    const monthStep = ((date.month - previous.month + 15) % 12) - 3;
    return Math.sign(monthStep || date.day - previous.day);
  });
  return sumBy(steps, (step) => step) < 0;
}

function isNewYear(date: DateFields, previous: DateFields | undefined): boolean {
  return previous !== undefined && previous.month - date.month >= NEW_YEAR_MONTH_DROP;
}

/** Counts back from the first stated year. With none, the log ends in the last twelve months. */
function inferFirstYear(dates: readonly DatedEntry[], today: LocalDate): number {
  const currentYear = getYear(today);
  const anchor = dates.find((date) => date.year ?? date.entry.row.titleYear) ?? dates.at(-1);
  if (!anchor) return currentYear;
  const latestYear = formatDateFields(anchor, currentYear) > today ? currentYear - 1 : currentYear;
  const newYearCount = dates
    .slice(0, dates.indexOf(anchor) + 1)
    .filter((date, index) => isNewYear(date, dates[index - 1])).length;
  return (anchor.year ?? anchor.entry.row.titleYear ?? latestYear) - newYearCount;
}

/** `dates` must be in chronological order. */
function assignYears(dates: readonly DatedEntry[], firstYear: number): Map<LogEntry, number> {
  const years = new Map<LogEntry, number>();
  let year = firstYear;
  dates.forEach((date, index) => {
    const previous = dates[index - 1];
    const { titleYear } = date.entry.row;
    if (isNewYear(date, previous)) year += 1;
    if (titleYear && titleYear !== previous?.entry.row.titleYear) year = titleYear;
    if (date.year === null) years.set(date.entry, year);
    else year = date.year;
  });
  return years;
}

/**
 * Returns a year for each entry whose date has none, shifted to start in `chosenFirstYear` if that
 * is set. A log of full dates gets none, because "Mar-25" there labels a month's subtotal.
 */
export function inferYears(
  entries: readonly LogEntry[],
  order: DateOrder,
  today: LocalDate,
  chosenFirstYear: number | undefined,
): Map<LogEntry, number> {
  const sampleEntries = entries.slice(0, SAMPLE_ENTRY_COUNT);
  if (getMatchRatio(sampleEntries, (entry) => isFullDate(entry.dateCell)) > 0.5) return new Map();

  const parseFields = memoize((cell: string) => parseDate(cell)?.[order]);
  const dates = entries.flatMap((entry) => {
    const fields = parseFields(entry.dateCell);
    return fields ? [{ ...fields, entry }] : [];
  });
  if (isDescending(dates)) dates.reverse();

  const years = assignYears(dates, inferFirstYear(dates, today));
  const [firstYear] = years.values();
  if (chosenFirstYear === undefined || firstYear === undefined) return years;
  return new Map([...years].map(([entry, year]) => [entry, year + chosenFirstYear - firstYear]));
}
