import { filterByPreference, getMatchRatio } from '@/domain/ranking';

import type { MappedColumn } from '../spreadsheet/sheet';
import { hasAnyWord } from '../spreadsheet/words';
import { isFlockHeading, isHenNameHeading } from './classify-heading';
import { EXPORT_ROLES_BY_HEADING, isExportHeader, type EggColumnRole } from './column-roles';
import { getMeanCount } from './column-statistics';
import { detectCountColumns, type CountColumns } from './detect-count-columns';
import type { LogTable } from './find-tables';
import { profileColumns, type ColumnProfile } from './profile-columns';
import { EGG_WORDS, LEDGER_WORDS } from './vocabulary';

/** Larger numbers beside a hen's name, or under an unknown heading, may be weights in grams. */
const MAX_UNQUESTIONED_MEAN = 30;
const PERSON_HEADING = /^(who|name|nom|nome|naam)\W*$/i;

export interface RoleDetection {
  columns: MappedColumn<EggColumnRole>[];
  /** The columns that may hold the egg count if the keeper has to choose, and otherwise null. */
  countCandidateIndexes: number[] | null;
}

function mayHoldEggs({ kind, isCountable, hasNumbers, isHenLike }: ColumnProfile): boolean {
  if (kind === 'unrelated') return false;
  return isCountable || kind === 'count' || (hasNumbers && (kind === 'total' || isHenLike));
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
  if (hasHenNames && total.kind === 'unknown') return null;
  const mayBeWeights = hasHenNames || total.kind === 'unknown';
  if (mayBeWeights && getMeanCount(total) > MAX_UNQUESTIONED_MEAN) return null;
  return hasHenNames ? { total, hens: [], subtotals: [] } : countColumns;
}

/** Beside a whole flock's count, a column headed "Who" or "Name" says who collected the eggs. */
function mayNameCollectors(column: ColumnProfile, total: ColumnProfile | undefined): boolean {
  return PERSON_HEADING.test(column.heading) && total !== undefined && !total.isHenLike;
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
    return { columns, countCandidateIndexes: null };
  }

  const valueColumns = profiles.filter((column) => column.index !== table.dateIndex);
  const textColumns = valueColumns.filter(
    (column) =>
      !column.isCountable && getMatchRatio(column.sampleCells, (cell) => /^\d/.test(cell)) <= 0.5,
  );
  const flock = textColumns.find((column) => isFlockHeading(column.heading));
  const henName = textColumns.find(
    (column) => column !== flock && isHenNameHeading(column.heading),
  );
  const isLedger = table.headings.some((heading) => hasAnyWord(heading, LEDGER_WORDS));
  const countColumns = findCountColumns(valueColumns, henName !== undefined, isLedger);

  const columns = mapColumns((column) => {
    if (column.index === table.dateIndex) return 'date';
    if (column === flock) return 'flock';
    if (column === henName && !mayNameCollectors(column, countColumns?.total)) return 'henName';
    if (column === countColumns?.total) return 'total';
    if (countColumns?.hens.includes(column)) return 'hen';
    return countColumns?.subtotals.includes(column) ? 'subtotal' : 'ignored';
  });
  if (countColumns) return { columns, countCandidateIndexes: null };
  const countableColumns = valueColumns.filter((column) => column.isCountable);
  const candidates = filterByPreference(countableColumns, [mayHoldEggs]);
  return { columns, countCandidateIndexes: candidates.map((column) => column.index) };
}
