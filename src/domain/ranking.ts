/** Returns the item with the highest score, and the earliest of them on a tie. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Filters `items` by each predicate in turn, and skips a predicate that would leave no item. */
export function filterByPreference<Item>(
  items: readonly Item[],
  predicates: readonly ((item: Item) => boolean)[],
): readonly Item[] {
  return predicates.reduce((remainingItems, predicate) => {
    const matches = remainingItems.filter(predicate);
    return matches.length > 0 ? matches : remainingItems;
  }, items);
}
