import { addDays, type LocalDate } from './dates';
import type { Incubation } from './schemas/chicks';

const LOCKDOWN_DAYS = 3;

type IncubationSchedule = Pick<Incubation, 'setOn' | 'incubationDays'>;

export function getExpectedHatchDate({ setOn, incubationDays }: IncubationSchedule): LocalDate {
  return addDays(setOn, incubationDays);
}

export function getLockdownDate(incubation: IncubationSchedule): LocalDate {
  return addDays(getExpectedHatchDate(incubation), -LOCKDOWN_DAYS);
}
