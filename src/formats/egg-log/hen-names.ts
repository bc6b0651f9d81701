import { groupBy } from '@/domain/collections';
import { memoize } from '@/domain/memoize';
import { normalizeName } from '@/domain/text';

import { isPlaceholder } from '../spreadsheet/cell-values';
import { parseCount } from './parse-count';
import { UNCREDITED_WORDS } from './vocabulary';

const NAME_SEPARATOR = /\s*[,;&+/]\s*|\s+and\s+/;

function splitList(cell: string): string[] {
  return cell.split(NAME_SEPARATOR).filter(Boolean);
}

/**
 * Returns a function that lists the hens in one of `columnCells`, with an empty string for an
 * unknown hen. "Salt & Pepper" is one name, unless one of its parts also occurs elsewhere.
 */
export function createHenNameSplitter(
  columnCells: readonly string[],
  birdNameKeys: ReadonlySet<string>,
): (cell: string) => string[] {
  const occurrences = groupBy([...new Set(columnCells)].flatMap(splitList), normalizeName);
  const isSeparateName = (key: string): boolean =>
    birdNameKeys.has(key) || (occurrences.get(key)?.length ?? 0) > 1;

  return memoize((cell: string) => {
    if (parseCount(cell, false) === 0) return [];
    const parts = splitList(cell);
    const isList =
      !birdNameKeys.has(normalizeName(cell)) && parts.map(normalizeName).some(isSeparateName);
    return (isList ? parts : [cell]).map((name) =>
      isPlaceholder(name) || UNCREDITED_WORDS.has(name.toLowerCase()) ? '' : name,
    );
  });
}
