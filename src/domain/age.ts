import { differenceInMonths } from 'date-fns/differenceInMonths';

import { getStatusStartDate } from './birds';
import { countDaysBetween, toInstant, type LocalDate } from './dates';
import type { Bird } from './schemas/bird';

/** Formats the age on `date` as "3 days" in the first week, "23 weeks", or "2 y 8 mo" from a year. */
export function formatAge(hatchDate: LocalDate, date: LocalDate): string {
  const monthCount = differenceInMonths(toInstant(date), toInstant(hatchDate));
  if (monthCount >= 12) {
    const years = `${Math.floor(monthCount / 12)} y`;
    return monthCount % 12 === 0 ? years : `${years} ${monthCount % 12} mo`;
  }
  const dayCount = Math.max(0, countDaysBetween(hatchDate, date));
  if (dayCount < 7) return dayCount === 1 ? '1 day' : `${dayCount} days`;
  const weekCount = Math.floor(dayCount / 7);
  return weekCount === 1 ? '1 week' : `${weekCount} weeks`;
}

/**
 * Formats the age of `bird` on `today`, or at death for a deceased bird.
 * Returns null if the hatch date or the date of death is unknown.
 */
export function formatBirdAge(bird: Bird, today: LocalDate): string | null {
  const date = bird.status === 'deceased' ? getStatusStartDate(bird) : today;
  return bird.hatchDate && date ? formatAge(bird.hatchDate, date) : null;
}
