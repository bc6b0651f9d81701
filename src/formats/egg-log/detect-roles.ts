import { getMatchRatio } from '@/domain/collections';
import { filterByPreference } from '@/domain/ranking';

import type { MappedColumn } from '../spreadsheet/sheet';
import { hasAnyWord } from '../spreadsheet/words';
import { isFlockHeading, isHenNameHeading } from './classify-heading';
import { EXPORT_ROLES_BY_HEADING, isExportHeader, type EggColumnRole } from './column-roles';
import { getMeanCount, isMonotonic, isSumOf } from './column-statistics';
import { detectCountColumns, type CountColumns } from './detect-count-columns';
import { listAmbiguousHens } from './hen-columns';
import type { LogTable } from './find-tables';
import { profileColumns, type ColumnProfile } from './profile-columns';
import { EGG_WORDS, LEDGER_WORDS } from './vocabulary';

const MIN_EGG_GRAMS = 30;
const SINGULAR_HEADING = /^(egg|number)$/i;
const VAGUE_NAME_HEADING = /^(who|name|nom|nome|naam|hens|chickens|birds|girls)\W*$/i;

export interface RoleDetection {
  columns: MappedColumn<EggColumnRole>[];
  /** The columns that may hold the egg count if the keeper has to choose, and otherwise null. */
  countCandidateIndexes: number[] | null;
  /** The columns for which the keeper has to say whether they are hens. */
  ambiguousHenIndexes: number[];
}

function listIndexes(columns: readonly ColumnProfile[]): number[] {
  return columns.map((column) => column.index);
}

function mayHoldEggs({ kind, isCountable, hasNumbers, isHenLike }: ColumnProfile): boolean {
  if (kind === 'unrelated') return false;
  return isCountable || kind === 'count' || (hasNumbers && (kind === 'total' || isHenLike));
}

/** Returns true if the numbers in `total` may be weights in grams or serial numbers. */
function isAmbiguousTotal(
  total: ColumnProfile,
  columns: readonly ColumnProfile[],
  hasHenNames: boolean,
): boolean {
  const hasLargeCounts = (column: ColumnProfile): boolean => getMeanCount(column) > MIN_EGG_GRAMS;
  if (SINGULAR_HEADING.test(total.heading)) return hasLargeCounts(total) || isMonotonic(total, 2);
  if (total.kind === 'unknown') return hasHenNames || hasLargeCounts(total);
  if (hasHenNames) return hasLargeCounts(total);
  return isSumOf(
    total,
    columns.filter((column) => column.kind === 'unknown' && hasLargeCounts(column)),
  );
}

/** Returns null if the keeper has to say which of `columns` hold eggs. */
function findCountColumns(
  columns: readonly ColumnProfile[],
  hasHenNames: boolean,
  isLedger: boolean,
): CountColumns | null {
  const eggColumns = columns.filter(mayHoldEggs);
  if (eggColumns.length === 0) return hasHenNames && !isLedger ? { hens: [], subtotals: [] } : null;

  const countColumns = detectCountColumns(eggColumns);
  const total = countColumns?.total;
  if (!total) return hasHenNames ? null : countColumns;
  if (isLedger && !hasAnyWord(total.heading, EGG_WORDS)) return null;
  if (isAmbiguousTotal(total, eggColumns, hasHenNames)) return null;
  return hasHenNames ? { total, hens: [], subtotals: [] } : countColumns;
}

/** Beside a whole flock's count, "Who" names the collector and "Hens" holds remarks. */
function isAmbiguousHenName(column: ColumnProfile, total: ColumnProfile | undefined): boolean {
  return VAGUE_NAME_HEADING.test(column.heading) && total !== undefined && !total.isHenLike;
}

/** Assigns a role to each column of `table`, from its heading and its cells. */
export function detectRoles(table: LogTable, birdNameKeys: ReadonlySet<string>): RoleDetection {
  const profiles = profileColumns(table, birdNameKeys);
  const mapColumns = (
    getRole: (column: ColumnProfile) => EggColumnRole,
  ): RoleDetection['columns'] =>
    profiles.map((column) => ({
      heading: column.heading,
      sampleCells: column.sampleCells,
      role: getRole(column),
    }));
  if (isExportHeader(table.headings)) {
    const roles = Object.values(EXPORT_ROLES_BY_HEADING);
    const columns = mapColumns(({ index }) => roles[index] ?? 'ignored');
    return { columns, countCandidateIndexes: null, ambiguousHenIndexes: [] };
  }

  const valueColumns = profiles.filter((column) => column.index !== table.dateIndex);
  const textColumns = valueColumns.filter(
    (column) =>
      !column.isCountable && getMatchRatio(column.sampleCells, (cell) => /^\d/.test(cell)) <= 0.5,
  );
  const flock = textColumns.find((column) => isFlockHeading(column.heading));
  const henName = textColumns.find(
    (column) =>
      column !== flock &&
      isHenNameHeading(column.heading) &&
      (column.sampleCells.length > 0 || !valueColumns.some(mayHoldEggs)),
  );
  const isLedger = table.headings.some((heading) => hasAnyWord(heading, LEDGER_WORDS));
  // Under a title such as "Sales", the log's own headings do not mean eggs laid.
  const countColumns = table.subject
    ? null
    : findCountColumns(valueColumns, henName !== undefined, isLedger);

  const columns = mapColumns((column) => {
    if (column.index === table.dateIndex) return 'date';
    if (column === flock) return 'flock';
    if (column === henName && !isAmbiguousHenName(column, countColumns?.total)) return 'henName';
    if (column === countColumns?.total) return 'total';
    if (countColumns?.hens.includes(column)) return 'hen';
    return countColumns?.subtotals.includes(column) ? 'subtotal' : 'ignored';
  });
  if (countColumns) {
    const ambiguousHens = countColumns.total
      ? []
      : listAmbiguousHens(valueColumns, countColumns.hens);
    return {
      columns,
      countCandidateIndexes: null,
      ambiguousHenIndexes: listIndexes(ambiguousHens),
    };
  }
  const countableColumns = valueColumns.filter((column) => column.isCountable);
  const candidates = filterByPreference(countableColumns, [mayHoldEggs]);
  return { columns, countCandidateIndexes: listIndexes(candidates), ambiguousHenIndexes: [] };
}
