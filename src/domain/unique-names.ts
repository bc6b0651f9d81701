import { MAX_NAME_LENGTH } from './limits';
import { normalizeName } from './text';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Shortens `name` where necessary, so that the result is still a valid name. */
function appendOrdinal(name: string, ordinal: number): string {
  const suffix = ` (${ordinal})`;
  const prefix = name.slice(0, MAX_NAME_LENGTH - suffix.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE, '') + suffix;
}

/**
 * Returns a name by id for each of `records`, distinct under `normalizeName`. Among records with
 * the same name, the lowest id keeps it and the others become "Hazel (2)", "Hazel (3)" and so on.
 */
export function getUniqueNames(
  records: readonly { id: string; name: string }[],
): Map<string, string> {
  const reservedKeys = new Set(records.map((record) => normalizeName(record.name)));
  const seenKeys = new Set<string>();

  function assignName(name: string): string {
    if (!seenKeys.has(normalizeName(name))) {
      seenKeys.add(normalizeName(name));
      return name;
    }
    let ordinal = 2;
    while (reservedKeys.has(normalizeName(appendOrdinal(name, ordinal)))) ordinal += 1;
    const numberedName = appendOrdinal(name, ordinal);
    reservedKeys.add(normalizeName(numberedName));
    return numberedName;
  }

  const sortedRecords = [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
  return new Map(sortedRecords.map(({ id, name }) => [id, assignName(name)]));
}
