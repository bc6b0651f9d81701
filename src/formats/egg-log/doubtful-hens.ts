import { STANDARD_BIRD_LIMIT } from '@/domain/limits';
import { getMatchRatio } from '@/domain/ranking';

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
export function listPossibleChores(hens: readonly ColumnProfile[]): ColumnProfile[] {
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
export function listDoubtfulHens(
  columns: readonly ColumnProfile[],
  hens: readonly ColumnProfile[],
): ColumnProfile[] {
  if (hens.length === 0) return [];
  const possibleChores = listPossibleChores(hens);
  return columns.filter((column) => possibleChores.includes(column) || isAmbiguousName(column));
}
