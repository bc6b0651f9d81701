/**
 * - `total`: all the eggs of a line. Where it is blank, the `hen` and `subtotal` columns add up.
 * - `hen`: the eggs of the hen that the heading names.
 * - `subtotal`: uncredited eggs, such as the morning's.
 * - `henName`: the hen or hens that laid the line's eggs.
 */
export type EggColumnRole =
  'date' | 'total' | 'hen' | 'subtotal' | 'henName' | 'flock' | 'spreadFrom' | 'ignored';

export const REPEATABLE_EGG_ROLES: readonly EggColumnRole[] = ['hen', 'subtotal'];

/** The columns of the app's own egg CSV. */
export const EXPORT_ROLES_BY_HEADING: Record<string, EggColumnRole> = {
  Date: 'date',
  Flock: 'flock',
  Hen: 'henName',
  Eggs: 'total',
  'Spread from': 'spreadFrom',
};

export function isExportHeader(headings: readonly string[]): boolean {
  return Object.keys(EXPORT_ROLES_BY_HEADING).every(
    (heading, index) => headings[index] === heading,
  );
}

/** Returns true if no column holds a count, so that each line is one egg. */
export function isRowPerEgg(roles: readonly EggColumnRole[]): boolean {
  return !roles.some((role) => role === 'total' || role === 'hen' || role === 'subtotal');
}
