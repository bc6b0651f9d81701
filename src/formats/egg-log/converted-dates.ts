import { getMatchRatio, groupBy, sumBy } from '@/domain/collections';
import { getMonth } from '@/domain/dates';
import { Refusal } from '@/domain/refusal';

import { formatDateFields, parseDate } from '../spreadsheet/parse-date';
import type { LogEntry } from './read-entries';

// A spreadsheet converts typed text to a date cell, and can store another day than it shows.

const DATE_CELL = /^(\d{4})-(\d\d)-(\d\d)$/;
const SWAPPABLE_DAY = /-(0\d|1[0-2])$/;
const FIRST_OF_MONTH = /^\d{4}-\d\d-01$/;
/** With fewer lines, one day's eggs can equal the rest of its month by chance. */
const MIN_SUMMED_LINE_COUNT = 5;

function swapDayAndMonth(cell: string): string {
  return cell.replace(DATE_CELL, '$1-$3-$2');
}

/** Lists the `YYYY-MM` of each of `cells` that has only one valid order of day and month. */
function listUnambiguousMonths(cells: readonly string[]): string[] {
  return cells.flatMap((cell) => {
    const { dayFirst, monthFirst } = parseDate(cell) ?? {};
    const fields = dayFirst && monthFirst ? null : (dayFirst ?? monthFirst);
    return fields?.year ? [getMonth(formatDateFields(fields, fields.year))] : [];
  });
}

/**
 * A spreadsheet set to month first stores a typed "10/03/2025" as 3 October, and leaves
 * "13/03/2025" as text. Swaps such date cells back if that moves them into the months of the text.
 */
export function correctSwappedDates(entries: LogEntry[]): LogEntry[] {
  const cells = [...new Set(entries.map((entry) => entry.dateCell))];
  const dateCells = cells.filter((cell) => DATE_CELL.test(cell));
  if (dateCells.length === 0 || !dateCells.every((cell) => SWAPPABLE_DAY.test(cell)))
    return entries;

  const textMonths = new Set(listUnambiguousMonths(cells));
  const getOverlap = (dates: string[]): number =>
    getMatchRatio(dates, (date) => textMonths.has(getMonth(date)));
  if (getOverlap(dateCells.map(swapDayAndMonth)) <= getOverlap(dateCells)) return entries;
  return entries.map((entry) => ({ ...entry, dateCell: swapDayAndMonth(entry.dateCell) }));
}

function getEggCount({ eggs }: LogEntry): number {
  return eggs.ok ? eggs.value.total : 0;
}

function listMonthTotals(monthEntries: readonly LogEntry[]): LogEntry[] {
  if (monthEntries.filter(getEggCount).length <= MIN_SUMMED_LINE_COUNT) return [];
  const eggCount = sumBy(monthEntries, getEggCount);
  return monthEntries.filter(
    (entry) =>
      FIRST_OF_MONTH.test(entry.dateCell) && getEggCount(entry) === eggCount - getEggCount(entry),
  );
}

/** The label "March 2025" is stored as 1 March. Refuses such a line if it sums its month's others. */
export function refuseMonthTotals(entries: readonly LogEntry[]): LogEntry[] {
  const entriesByMonth = groupBy(entries, (entry) => getMonth(entry.dateCell));
  const monthTotals = new Set([...entriesByMonth.values()].flatMap(listMonthTotals));
  const refusal = new Refusal('invalidInput', 'This looks like the total for its month.');
  return entries.map((entry) =>
    monthTotals.has(entry) ? { ...entry, eggs: { ok: false, refusal } } : entry,
  );
}
