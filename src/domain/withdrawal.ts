import { groupBy } from './collections';
import { addDays, compareDates, type LocalDate } from './dates';
import { listFlockIdsOn } from './flock-membership';
import type { Bird } from './schemas/bird';
import type { HealthEvent } from './schemas/health-event';

export type DoseSchedule = Pick<
  HealthEvent,
  'date' | 'lastDoseDate' | 'isStillTreating' | 'withdrawalDays'
>;

/** The days whose eggs are discarded. Both bounds are inclusive. */
interface WithdrawalPeriod {
  start: LocalDate;
  /** Null while the treatment continues. */
  end: LocalDate | null;
}

/** One bird's uninterrupted withdrawal, merged from all of its overlapping or adjacent periods. */
export interface Withdrawal extends WithdrawalPeriod {
  /** Null for events without a bird: none had been entered, or it has been deleted. */
  bird: Bird | null;
  /** The health event that determines `end`. */
  eventId: string;
}

export interface WithdrawalRecords {
  healthEvents: readonly HealthEvent[];
  birds: readonly Bird[];
}

/** Returns the last day of the withdrawal, or null if there is none or the treatment continues. */
export function getWithdrawalEnd(event: DoseSchedule): LocalDate | null {
  if (event.withdrawalDays === null || event.isStillTreating) return null;
  return addDays(event.lastDoseDate ?? event.date, event.withdrawalDays);
}

/** Returns null if `withdrawalDays` is null. A value of 0 still covers the days of treatment. */
export function getWithdrawalPeriod(event: DoseSchedule): WithdrawalPeriod | null {
  return event.withdrawalDays === null ? null : { start: event.date, end: getWithdrawalEnd(event) };
}

function hasEndedBefore({ end }: WithdrawalPeriod, date: LocalDate): boolean {
  return end !== null && end < date;
}

/** Sort comparator for ascending `end`, with a null `end` last. */
export function compareEnds(first: WithdrawalPeriod, second: WithdrawalPeriod): number {
  if (first.end !== null && second.end !== null) return compareDates(first.end, second.end);
  return Number(first.end === null) - Number(second.end === null);
}

/** `withdrawals` belong to one bird and are in ascending `start` order. */
function mergeWithdrawals(withdrawals: readonly Withdrawal[]): Withdrawal[] {
  const mergedWithdrawals: Withdrawal[] = [];
  for (const withdrawal of withdrawals) {
    const previous = mergedWithdrawals.at(-1);
    if (!previous || hasEndedBefore(previous, addDays(withdrawal.start, -1))) {
      mergedWithdrawals.push({ ...withdrawal });
    } else if (compareEnds(withdrawal, previous) > 0) {
      previous.end = withdrawal.end;
      previous.eventId = withdrawal.eventId;
    }
  }
  return mergedWithdrawals;
}

/** Lists the withdrawals of the events whose period ends on `minEndDate` or later. */
export function listWithdrawals(
  { healthEvents, birds }: WithdrawalRecords,
  minEndDate: LocalDate,
): Withdrawal[] {
  const withdrawals = healthEvents
    .flatMap((event) => {
      const period = getWithdrawalPeriod(event);
      if (!period || hasEndedBefore(period, minEndDate)) return [];
      const treatedBirds = birds.filter((bird) => event.birdIds.includes(bird.id));
      const subjects = treatedBirds.length > 0 ? treatedBirds : [null];
      return subjects.map((bird) => ({ ...period, bird, eventId: event.id }));
    })
    .sort((first, second) => compareDates(first.start, second.start));
  return [...groupBy(withdrawals, ({ bird }) => bird).values()].flatMap(mergeWithdrawals);
}

/** Returns true if `bird` may have laid on `date` in `flockId`, or in any flock if it is omitted. */
export function canLayOn(bird: Bird, date: LocalDate, flockId?: string): boolean {
  if (bird.status === 'rooster') return false;
  return listFlockIdsOn(bird, date).some((id) => flockId === undefined || id === flockId);
}

/**
 * Returns true if `withdrawal` affects eggs laid on `date` in `flockId`, or in any flock if it is
 * omitted. A withdrawal without a bird affects every flock.
 */
export function isWithdrawalActive(
  withdrawal: Withdrawal,
  date: LocalDate,
  flockId?: string,
): boolean {
  if (date < withdrawal.start || hasEndedBefore(withdrawal, date)) return false;
  return withdrawal.bird === null || canLayOn(withdrawal.bird, date, flockId);
}

/** Lists the withdrawals that affect eggs laid on `date` in `flockId`, or in any flock. */
export function listActiveWithdrawals(
  records: WithdrawalRecords,
  date: LocalDate,
  flockId?: string,
): Withdrawal[] {
  return listWithdrawals(records, date).filter((withdrawal) =>
    isWithdrawalActive(withdrawal, date, flockId),
  );
}
