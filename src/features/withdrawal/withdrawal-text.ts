import { groupBy } from '@/domain/collections';
import type { LocalDate } from '@/domain/dates';
import { compareEnds, type Withdrawal } from '@/domain/withdrawal';
import { formatDate } from '@/ui/format';

import { abbreviateNames } from '../health/recipient-text';

/** Fewer hens than this are named even if they are the whole flock. */
const MIN_WHOLE_FLOCK_COUNT = 5;

export function formatWithdrawalEnd(end: LocalDate | null): string {
  return end === null ? 'until further notice (still treating)' : `through ${formatDate(end)}`;
}

function describeEggs(withdrawals: readonly Withdrawal[], flockHenCount?: number): string {
  const names = withdrawals.flatMap(({ bird }) => bird?.name ?? []);
  if (names.length === 0) return 'eggs from all treated birds';
  if (names.length < withdrawals.length) {
    return `eggs from ${abbreviateNames(names)} and all other treated birds`;
  }
  if (names.length === 1) return `${names[0]}’s eggs`;
  const isWholeFlock = names.length === flockHenCount && names.length >= MIN_WHOLE_FLOCK_COUNT;
  return isWholeFlock ? 'the whole flock’s eggs' : `eggs from ${abbreviateNames(names)}`;
}

/** Returns one sentence per end date, such as "Discard Maple’s eggs through 12 Jan". */
export function describeWithdrawals(
  withdrawals: readonly Withdrawal[],
  flockHenCount?: number,
): string[] {
  const groups = groupBy([...withdrawals].sort(compareEnds), ({ end }) => end);
  return [...groups].map(
    ([end, group]) => `Discard ${describeEggs(group, flockHenCount)} ${formatWithdrawalEnd(end)}`,
  );
}

export function describeUncreditedRisk(withdrawals: readonly Withdrawal[]): string {
  if (withdrawals.some(({ bird }) => bird === null)) {
    return 'A treatment names no bird, so any egg may be from a treated one, uncredited eggs too.';
  }
  return `Any uncredited eggs may be ${withdrawals.length === 1 ? 'hers' : 'theirs'}.`;
}
