import type { LocalDate } from '@/domain/dates';
import { mapInStages } from '@/domain/job-iteration';
import { createJobStage, type Job } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import { normalizeName } from '@/domain/text';

import {
  chooseDateOrder,
  detectDateOrder,
  type DateOrderDetection,
} from '../spreadsheet/date-order';
import type { DateOrder } from '../spreadsheet/parse-date';
import { applyRoles, listRoles, type Sheet } from '../spreadsheet/sheet';
import type { EggColumnRole } from './column-roles';
import { detectRoles, type RoleDetection } from './detect-roles';
import { findTables, type LogRow, type LogTable } from './find-tables';
import { inferYears } from './infer-years';
import { getTableKey, mergeTables } from './merge-tables';
import { readEntries } from './read-entries';
import { selectSheets, type LogSheet } from './select-sheets';
import { sumEntriesByDay, type SummedDays } from './sum-days';

/** The keeper's corrections. Each replaces what would be detected. */
export interface EggLogOverrides {
  sheetNames?: readonly string[];
  rolesByTableKey?: Readonly<Record<string, readonly EggColumnRole[]>>;
  dateOrder?: DateOrder;
  firstYear?: number;
}

interface EggLogOptions extends EggLogOverrides {
  today: LocalDate;
  birdNames: readonly string[];
}

export interface TableMapping extends RoleDetection {
  key: string;
  firstRow: LogRow | undefined;
}

export interface ParsedEggLog extends SummedDays {
  /** The sheets that have a column of dates. */
  sheetNames: readonly string[];
  selectedSheetNames: readonly string[];
  mappings: readonly TableMapping[];
  dateOrderDetection: DateOrderDetection;
  /** The year given to the first date without one. Undefined in a log of full dates. */
  firstYear: number | undefined;
}

async function findLogSheets(sheets: readonly Sheet[], job: Job): Promise<LogSheet[]> {
  const allSheets = await mapInStages(sheets, job, async (sheet, stage) => ({
    name: sheet.name,
    tables: await findTables(sheet, stage),
  }));
  const logSheets = allSheets.filter((sheet) => sheet.tables.length > 0);
  if (logSheets.length > 0) return logSheets;
  throw new Refusal(
    'invalidInput',
    'No list of days was found. An egg log needs each day’s date down one column, such as 2025-03-10, with that day’s eggs beside it.',
  );
}

function mapTable(
  table: LogTable,
  birdNameKeys: ReadonlySet<string>,
  { rolesByTableKey }: EggLogOverrides,
): TableMapping {
  const key = getTableKey(table);
  const mapping = { key, firstRow: table.rows[0], ...detectRoles(table, birdNameKeys) };
  const roles = rolesByTableKey?.[key];
  if (!roles) return mapping;
  const columns = applyRoles(mapping.columns, roles);
  return { ...mapping, columns, countCandidateIndexes: null, ambiguousHenIndexes: [] };
}

/** Reads the days in `sheets`, and reports how it read them. Throws a `Refusal` if none has dates. */
export async function readEggLog(
  sheets: readonly Sheet[],
  options: EggLogOptions,
  job: Job,
): Promise<ParsedEggLog> {
  const { today } = options;
  const birdNameKeys = new Set(options.birdNames.map(normalizeName));
  const logSheets = await findLogSheets(sheets, createJobStage(job, 0, 0.2));
  const selectedSheetNames =
    options.sheetNames ??
    (await selectSheets(logSheets, birdNameKeys, createJobStage(job, 0.2, 0.25)));
  const tables = mergeTables(
    logSheets.flatMap((sheet) => (selectedSheetNames.includes(sheet.name) ? sheet.tables : [])),
  );

  const readTables = await mapInStages(
    tables,
    createJobStage(job, 0.25, 0.6),
    async (table, stage) => {
      const mapping = mapTable(table, birdNameKeys, options);
      const roles = listRoles(mapping.columns);
      return { mapping, entries: await readEntries(table, roles, birdNameKeys, stage) };
    },
  );
  const entries = readTables.flatMap((table) => table.entries);

  const dateCells = entries.map((entry) => entry.dateCell);
  const dateOrderDetection = await detectDateOrder(dateCells, today, createJobStage(job, 0.6, 0.7));
  const order = chooseDateOrder(dateOrderDetection, options.dateOrder);
  const defaultYears = inferYears(entries, order, today, options.firstYear);

  return {
    ...(await sumEntriesByDay(
      entries,
      { order, today, defaultYears },
      createJobStage(job, 0.7, 1),
    )),
    sheetNames: logSheets.map((sheet) => sheet.name),
    selectedSheetNames,
    mappings: readTables.map((table) => table.mapping),
    dateOrderDetection,
    firstYear: defaultYears.values().next().value,
  };
}
