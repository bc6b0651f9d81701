import { getMatchRatio } from '@/domain/collections';
import { STANDARD_BIRD_LIMIT } from '@/domain/limits';

import { isExactSumOf, isSumOf } from './column-statistics';
import { isYesOrNo } from './parse-count';
import type { ColumnProfile } from './profile-columns';
import { NAME_WORDS } from './vocabulary';

/** Traits that set a chore's column apart when most hens' columns lack them. */
const CHORE_TRAITS: readonly ((column: ColumnProfile) => boolean)[] = [
  (column) => column.heading.endsWith('?'),
  // Two words with the second in lower case, as in "Free ranged".
  (column) => /^\S+ [a-z]/.test(column.heading),
  // An abbreviation, such as "ACV".
  (column) => /^[A-Z]{2,}$/.test(column.heading),
  (column) => getMatchRatio(column.sampleCells, isYesOrNo) > 0.5,
];

/** Lists the columns among `hens` that may record a chore, since a chore also has ones and zeros. */
function listPossibleChores(hens: readonly ColumnProfile[]): ColumnProfile[] {
  const rareTraits = CHORE_TRAITS.filter((hasTrait) => getMatchRatio(hens, hasTrait) < 0.5);
  // At the bird limit, the unknown columns may be the hens that an earlier import left out.
  const knownCount = hens.filter((column) => column.isKnownBird).length;
  const areMostKnown = knownCount > hens.length / 2 && knownCount !== STANDARD_BIRD_LIMIT;
  return hens.filter(
    (column) =>
      !column.isKnownBird &&
      column.isCountable &&
      column.counts.every((count) => count <= 1) &&
      (areMostKnown || rareTraits.some((hasTrait) => hasTrait(column))),
  );
}

/** Matches "Frost" and "G". A `subtotal` is excluded, because its eggs count either way. */
function isAmbiguousName({ heading, kind, isHenLike, isCountable }: ColumnProfile): boolean {
  const isName = heading.length === 1 || NAME_WORDS.has(heading.toLowerCase());
  return isName && isHenLike && isCountable && (kind === 'unrelated' || kind === 'count');
}

/** Lists the `columns` that may or may not be a hen's, in a table with `hens` and no total. */
export function listAmbiguousHens(
  columns: readonly ColumnProfile[],
  hens: readonly ColumnProfile[],
): ColumnProfile[] {
  if (hens.length === 0) return [];
  const possibleChores = listPossibleChores(hens);
  return columns.filter((column) => possibleChores.includes(column) || isAmbiguousName(column));
}

export function listHenColumns(columns: readonly ColumnProfile[]): readonly ColumnProfile[] {
  const candidates = columns.filter(
    ({ kind, isHenLike }) => isHenLike && (kind === 'unknown' || kind === 'possibleCount'),
  );
  // The total of two hens stays as small as one hen's count.
  const lastColumn = candidates.at(-1);
  const leadingColumns = candidates.slice(0, -1);
  const endsWithTotal =
    lastColumn !== undefined &&
    lastColumn.counts.filter((count) => count > 1).length > 1 &&
    leadingColumns.length > 1 &&
    isSumOf(lastColumn, leadingColumns);
  const hens = endsWithTotal ? leadingColumns : candidates;
  const clearHens = hens.length > 1 ? hens : hens.filter((hen) => hen.kind === 'unknown');
  // "Olive" is a hen among names, and an egg colour among colours.
  const ambiguousColumns = columns.filter((column) => NAME_WORDS.has(column.heading.toLowerCase()));
  if (ambiguousColumns.length > clearHens.length) return clearHens;
  return columns.filter(
    (column) =>
      clearHens.includes(column) || (ambiguousColumns.includes(column) && column.isHenLike),
  );
}

/** Returns `hens` without the chores, if leaving those out makes every row add up to `total`. */
export function excludeChores(
  total: ColumnProfile,
  hens: readonly ColumnProfile[],
  subtotals: readonly ColumnProfile[],
): readonly ColumnProfile[] {
  // Chores usually follow the hens, so the last column is tried first.
  const singleColumns = hens.map((hen) => [hen]).reverse();
  const exclusions: (readonly ColumnProfile[])[] = [[], listPossibleChores(hens), ...singleColumns];
  const exactHens = exclusions
    .map((excluded) => hens.filter((hen) => hen.isKnownBird || !excluded.includes(hen)))
    .find((subset) => subset.length > 1 && isExactSumOf(total, [...subset, ...subtotals]));
  return exactHens ?? hens;
}
