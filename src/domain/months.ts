import { addDays, getMonth, listDates, type DateRange, type LocalDate } from './dates';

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
  return addDays(
    date,
    -((new Date(date).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK),
  );
}

/** Lists the whole weeks that overlap `range`, each as its seven dates. */
export function listWeeks(range: DateRange, firstWeekday: number): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  for (
    let start = getWeekStart(range.start, firstWeekday);
    start <= range.end;
    start = addDays(start, DAYS_PER_WEEK)
  ) {
    weeks.push(listDates({ start, end: addDays(start, DAYS_PER_WEEK - 1) }));
  }
  return weeks;
}
