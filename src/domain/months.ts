import { addDays, getMonth, listDates, splitRange, type DateRange, type LocalDate } from './dates';

export const DAYS_PER_WEEK = 7;

/** `month` and the result are `YYYY-MM`. */
export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthRange(month: string): DateRange {
  return { start: `${month}-01`, end: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns the first day of the week that contains `date`. `firstWeekday` is 0 for Sunday. */
export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  const elapsedDayCount =
    (new Date(date).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -elapsedDayCount);
}

/** Lists the whole weeks that overlap `range`, each as its seven dates. */
export function listWeeks(range: DateRange, firstWeekday: number): LocalDate[][] {
  const start = getWeekStart(range.start, firstWeekday);
  const end = addDays(getWeekStart(range.end, firstWeekday), DAYS_PER_WEEK - 1);
  return splitRange({ start, end }, DAYS_PER_WEEK).map(listDates);
}
