export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Groups `items` by key. Keys and items keep their input order. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** `Object.keys`, typed for an object that has no key beyond those of its type. */
export function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are no items. */
export function getMatchRatio<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
