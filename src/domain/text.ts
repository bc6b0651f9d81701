const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns a key under which names that differ only in case or white space are equal. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, '').toLowerCase();
}

/** Keeps the first spelling of the `names` that are equal under `normalizeName`. */
export function removeDuplicateNames(names: readonly string[]): string[] {
  const keys = names.map(normalizeName);
  return names.filter((name, index) => keys.indexOf(normalizeName(name)) === index);
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '');
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

/** Joins `items` as "A, B and C". */
export function joinWithAnd(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
