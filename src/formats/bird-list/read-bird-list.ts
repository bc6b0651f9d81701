import { getMatchRatio } from '@/domain/collections';
import type { LocalDate } from '@/domain/dates';
import type { ImportedBird } from '@/domain/import/imported-records';
import { createJobStage, type Job } from '@/domain/job';
import { forEachInChunks } from '@/domain/job-iteration';
import { catchRefusal } from '@/domain/refusal';
import type { BirdStatus } from '@/domain/schemas/bird';
import { normalizeName } from '@/domain/text';

import { createNameReader, readDateCell } from '../spreadsheet/cell-values';
import {
  chooseDateOrder,
  detectDateOrder,
  type DateOrderDetection,
} from '../spreadsheet/date-order';
import type { DateOrder } from '../spreadsheet/parse-date';
import {
  getCell,
  listColumnIndexes,
  sampleColumn,
  type MappedColumn,
  type ParsedDate,
  type RefusedLine,
  type Sheet,
  type SheetRow,
} from '../spreadsheet/sheet';
import { detectBirdRoles, type BirdColumnRole } from './bird-columns';
import { findBirdTable } from './find-bird-table';
import { isInactive, isSpeciesLabel, readBirdRow } from './read-bird-row';

export const DEFAULT_INACTIVE_STATUS: BirdStatus = 'sold';

/** The keeper's corrections. Each replaces what would be detected. */
export interface BirdListOverrides {
  sheetName?: string;
  roles?: readonly BirdColumnRole[];
  dateOrder?: DateOrder;
  inactiveStatus?: BirdStatus;
}

export interface BirdList {
  sheetNames: readonly string[];
  sheetName: string;
  columns: readonly MappedColumn<BirdColumnRole>[];
  dateOrderDetection: DateOrderDetection;
  birds: ImportedBird[];
  inactiveCount: number;
  parsedDates: ParsedDate[];
  refusedLines: RefusedLine[];
}

/** A heading such as "Type" can mean breed or species, so its cells decide. */
function detectRoles(headings: readonly string[], rows: readonly SheetRow[]): BirdColumnRole[] {
  const roles = detectBirdRoles(headings);
  if (roles.includes('species')) return roles;
  const speciesIndex = roles.findIndex(
    (role, index) =>
      role === 'ignored' && getMatchRatio(sampleColumn(rows, index), isSpeciesLabel) === 1,
  );
  return roles.map((role, index) => (index === speciesIndex ? 'species' : role));
}

/** Reads the birds in one of `sheets`, and reports how it read them. */
export async function readBirdList(
  sheets: readonly Sheet[],
  { today, ...overrides }: BirdListOverrides & { today: LocalDate },
  job: Job,
): Promise<BirdList> {
  const { sheetName, headings, rows } = findBirdTable(sheets, overrides.sheetName);
  const roles = overrides.roles ?? detectRoles(headings, rows);
  const columns = listColumnIndexes(rows).map((index) => ({
    heading: headings[index] ?? '',
    sampleCells: sampleColumn(rows, index),
    role: roles[index] ?? 'ignored',
  }));

  const dateCells = rows.map((row) => getCell(row, roles.indexOf('hatchDate')));
  const dateOrderDetection = await detectDateOrder(dateCells, today, createJobStage(job, 0, 0.2));
  const order = chooseDateOrder(dateOrderDetection, overrides.dateOrder);
  const rules = {
    inactiveStatus: overrides.inactiveStatus ?? DEFAULT_INACTIVE_STATUS,
    readDate: (cell: string) => readDateCell(cell, order, today),
    readFlockName: createNameReader(),
  };

  const list: BirdList = {
    sheetNames: sheets.map((sheet) => sheet.name),
    sheetName,
    columns,
    dateOrderDetection,
    birds: [],
    inactiveCount: 0,
    parsedDates: [],
    refusedLines: [],
  };
  if (!roles.includes('name')) return list;

  const birdKeys = new Set<string>();
  await forEachInChunks(rows, createJobStage(job, 0.2, 1), (row) => {
    const getRoleCell = (role: BirdColumnRole): string => getCell(row, roles.indexOf(role));
    const result = catchRefusal(() => readBirdRow(getRoleCell, rules));
    if (!result.ok) {
      list.refusedLines.push({ sheetName, row, cause: result.refusal.message });
      return;
    }
    const { name, hatchDate } = result.value;
    const birdKey = JSON.stringify({ ...result.value, name: normalizeName(name) });
    if (birdKeys.has(birdKey)) {
      list.refusedLines.push({ sheetName, row, cause: 'This repeats an earlier line.' });
      return;
    }
    birdKeys.add(birdKey);
    list.birds.push(result.value);
    if (isInactive(getRoleCell)) list.inactiveCount += 1;
    if (hatchDate) list.parsedDates.push({ cell: getRoleCell('hatchDate'), date: hatchDate });
  });
  return list;
}
