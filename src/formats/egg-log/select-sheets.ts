import { getMatchRatio } from '@/domain/collections';
import type { Job } from '@/domain/job';
import { mapInStages } from '@/domain/job-iteration';
import { memoize } from '@/domain/memoize';
import { filterByPreference } from '@/domain/ranking';

import { isFullDate } from '../spreadsheet/parse-date';
import { getCell, listRoles } from '../spreadsheet/sheet';
import { createWordSet, hasAnyWord } from '../spreadsheet/words';
import { isRowPerEgg } from './column-roles';
import { detectRoles } from './detect-roles';
import type { LogTable } from './find-tables';
import { mergeTables } from './merge-tables';

const UNRELATED_SHEET_WORDS = createWordSet(`
  sale sales sold customers orders feed expenses costs income money health weather incubation
  hatching summary copy backup verkauf futter kosten ventes depenses ventas gastos`);

export interface LogSheet {
  name: string;
  tables: readonly LogTable[];
}

interface SheetProfile {
  name: string;
  hasClearRoles: boolean;
  hasCountColumn: boolean;
  dateKeys: string[];
}

function listDateKeys(tables: readonly LogTable[]): string[] {
  const hasYear = memoize(isFullDate);
  const keys = tables.flatMap(({ rows, dateIndex }) =>
    rows.map((row) => {
      const cell = getCell(row, dateIndex);
      return hasYear(cell) ? cell : `${cell}/${row.titleYear}`;
    }),
  );
  return [...new Set(keys)];
}

function profileSheet({ name, tables }: LogSheet, birdNameKeys: ReadonlySet<string>): SheetProfile {
  const detections = mergeTables(tables).map((table) => detectRoles(table, birdNameKeys));
  return {
    name,
    hasClearRoles: detections.some((detection) => detection.countCandidateIndexes === null),
    hasCountColumn: detections.some(({ columns }) => !isRowPerEgg(listRoles(columns))),
    dateKeys: listDateKeys(tables),
  };
}

/**
 * Returns the names of the sheets to import by default: those that are clearly egg logs, except
 * any that mostly repeats the dates of a longer one, whose eggs could be counted twice.
 */
export async function selectSheets(
  sheets: readonly LogSheet[],
  birdNameKeys: ReadonlySet<string>,
  job: Job,
): Promise<string[]> {
  if (sheets.length === 1) return sheets.map((sheet) => sheet.name);
  const profiles = await mapInStages(sheets, job, (sheet) => profileSheet(sheet, birdNameKeys));
  profiles.sort((first, second) => second.dateKeys.length - first.dateKeys.length);
  const candidates = filterByPreference(profiles, [
    (sheet) => !hasAnyWord(sheet.name, UNRELATED_SHEET_WORDS),
    (sheet) => sheet.hasClearRoles,
    (sheet) => sheet.hasCountColumn,
  ]);

  const selectedNames: string[] = [];
  const selectedDateKeys = new Set<string>();
  for (const { name, dateKeys } of candidates) {
    if (getMatchRatio(dateKeys, (key) => selectedDateKeys.has(key)) > 0.5) continue;
    selectedNames.push(name);
    dateKeys.forEach((key) => selectedDateKeys.add(key));
  }
  return selectedNames;
}
