/** Returns `selectedIds` without `ids` if it contains all of them, and with them otherwise. */
export function toggleIds(selectedIds: readonly string[], ids: readonly string[]): string[] {
  const otherIds = selectedIds.filter((id) => !ids.includes(id));
  return includesAll(selectedIds, ids) ? otherIds : [...otherIds, ...ids];
}

export function includesAll(selectedIds: readonly string[], ids: readonly string[]): boolean {
  return ids.every((id) => selectedIds.includes(id));
}
