import { addDays, compareDates, countDaysBetween, type LocalDate } from './dates';
import type { Incubation } from './schemas/chicks';
import type { Species } from './schemas/fields';

const LOCKDOWN_DAYS = 3;

/** The number of days after the expected hatch date on which eggs may still be hatching. */
const LATE_HATCH_DAYS = 3;

/** Geese take 28 to 33 days, guinea fowl 27 to 28, and Muscovy ducks 35. */
export const DEFAULT_INCUBATION_DAYS: Record<Species, number> = {
  chicken: 21,
  duck: 28,
  quail: 17,
  goose: 30,
  turkey: 28,
  guineaFowl: 28,
};

type IncubationSchedule = Pick<Incubation, 'setOn' | 'incubationDays'>;

type IncubationStage = 'incubating' | 'lockdown' | 'due' | 'ended';

export function getExpectedHatchDate({ setOn, incubationDays }: IncubationSchedule): LocalDate {
  return addDays(setOn, incubationDays);
}

export function getLockdownDate({ setOn, incubationDays }: IncubationSchedule): LocalDate {
  return addDays(setOn, Math.max(0, incubationDays - LOCKDOWN_DAYS));
}

/** Returns 0 on the expected hatch date, and a negative count after it. */
export function countDaysToHatch(incubation: IncubationSchedule, today: LocalDate): number {
  return countDaysBetween(today, getExpectedHatchDate(incubation));
}

function isHatchOverdue(incubation: IncubationSchedule, today: LocalDate): boolean {
  return countDaysToHatch(incubation, today) < -LATE_HATCH_DAYS;
}

/** Returns `today`, or the expected hatch date for a result that is recorded long after it. */
export function getDefaultHatchDate(incubation: IncubationSchedule, today: LocalDate): LocalDate {
  return isHatchOverdue(incubation, today) ? getExpectedHatchDate(incubation) : today;
}

export function getIncubationStage(incubation: Incubation, today: LocalDate): IncubationStage {
  if (incubation.endedOn !== null) return 'ended';
  if (today >= getExpectedHatchDate(incubation)) return 'due';
  return today >= getLockdownDate(incubation) ? 'lockdown' : 'incubating';
}

/** Returns the hatched fraction of the eggs set, from 0 to 1. */
export function getHatchRate({ hatchedCount, eggCount }: Incubation): number {
  return (hatchedCount ?? 0) / eggCount;
}

/** Lists the incubations without a result, in ascending order of expected hatch date. */
export function listActiveIncubations(incubations: readonly Incubation[]): Incubation[] {
  return incubations
    .filter((incubation) => incubation.endedOn === null)
    .sort((first, second) =>
      compareDates(getExpectedHatchDate(first), getExpectedHatchDate(second)),
    );
}

/** Returns the first incubation that is in lockdown, due, or at most `LATE_HATCH_DAYS` late. */
export function findHatchingIncubation(
  incubations: readonly Incubation[],
  today: LocalDate,
): Incubation | undefined {
  return listActiveIncubations(incubations).find(
    (incubation) => today >= getLockdownDate(incubation) && !isHatchOverdue(incubation, today),
  );
}
