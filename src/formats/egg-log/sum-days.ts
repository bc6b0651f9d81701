import type { LocalDate } from '@/domain/dates';
import { forEachInChunks } from '@/domain/job-iteration';
import type { ImportedDay } from '@/domain/import/imported-records';
import type { Job } from '@/domain/job';
import { MAX_EGGS_PER_DAY } from '@/domain/limits';
import { memoize } from '@/domain/memoize';
import { catchRefusal, Refusal } from '@/domain/refusal';

import { createNameReader, readDateCell } from '../spreadsheet/cell-values';
import { formatDateFields, parseDate, type DateOrder } from '../spreadsheet/parse-date';
import type { ParsedDate, RefusedLine } from '../spreadsheet/sheet';
import type { LogEntry } from './read-entries';

interface DateRules {
  order: DateOrder;
  today: LocalDate;
  /** The year of each entry whose date has none. */
  defaultYears: ReadonlyMap<LogEntry, number>;
}

export interface SummedDays {
  days: ImportedDay[];
  /** The first date cell of each day. */
  parsedDates: ParsedDate[];
  refusedLines: RefusedLine[];
}

/** Adds up the entries of each flock and day. A refused line adds nothing. */
export async function sumEntriesByDay(
  entries: readonly LogEntry[],
  { order, today, defaultYears }: DateRules,
  job: Job,
): Promise<SummedDays> {
  const daysByKey = new Map<string, ImportedDay>();
  const parsedDates: ParsedDate[] = [];
  const refusedLines: RefusedLine[] = [];
  const readFlockName = createNameReader();
  const readHenName = createNameReader();
  const getDateReader = memoize((defaultYear: number | undefined) =>
    memoize((cell: string) => readDateCell(cell, order, today, defaultYear)),
  );

  /** A template's formula shows a total of 0 on each day still to come. */
  function isUnfilledFutureDay(entry: LogEntry): boolean {
    if (!entry.eggs.ok || entry.eggs.value.total > 0) return false;
    const fields = parseDate(entry.dateCell)?.[order];
    const year = fields?.year ?? defaultYears.get(entry);
    return Boolean(fields && year && formatDateFields(fields, year) > today);
  }

  function addEntry(entry: LogEntry): void {
    if (isUnfilledFutureDay(entry)) return;
    const { eggs, dateCell, flockCell, spreadFromCell } = entry;
    const readDate = getDateReader(defaultYears.get(entry));
    const date = readDate(dateCell);
    if (!eggs.ok) throw eggs.refusal;
    const spreadFrom = spreadFromCell ? readDate(spreadFromCell) : null;
    const flockName = flockCell && readFlockName(flockCell);
    const credits = eggs.value.credits.map(({ henName, count }) => ({
      henName: readHenName(henName),
      count,
    }));

    const key = date + flockName;
    const day = daysByKey.get(key) ?? { flockName, date, total: 0, credits: new Map(), spreadFrom };
    if (day.total + eggs.value.total > MAX_EGGS_PER_DAY) {
      throw new Refusal('invalidInput', 'This would take its day past 9,999 eggs.');
    }
    if (!daysByKey.has(key)) parsedDates.push({ cell: dateCell, date });
    daysByKey.set(key, day);
    day.total += eggs.value.total;
    for (const { henName, count } of credits) {
      day.credits.set(henName, (day.credits.get(henName) ?? 0) + count);
    }
  }

  await forEachInChunks(entries, job, (entry) => {
    const result = catchRefusal(() => addEntry(entry));
    const { row } = entry;
    if (!result.ok)
      refusedLines.push({ sheetName: row.sheetName, row, cause: result.refusal.message });
  });
  return { days: [...daysByKey.values()], parsedDates, refusedLines };
}
