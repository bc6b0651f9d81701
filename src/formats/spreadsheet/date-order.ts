import { countDaysBetween, getYear, isInRange, isLocalDate, type LocalDate } from '@/domain/dates';
import { forEachInChunks } from '@/domain/job-iteration';
import type { Job } from '@/domain/job';
import { MIN_DATE } from '@/domain/limits';

import { DATE_ORDERS, formatDateFields, parseDate, type DateOrder } from './parse-date';

/** The valid past date of each text under one order. */
type DatesByText = Map<string, LocalDate>;

/** Fewer contrary dates than this fraction of the supporting ones are typing errors. */
const MAX_TYPO_RATIO = 0.25;
/** Reading a daily log in the wrong order puts its dates at least this many times further apart. */
const WRONG_ORDER_GAP_RATIO = 10;
const GAP_SAMPLE_SIZE = 100;

export interface DateOrderDetection {
  /** The most likely order first. With more than one, the keeper must choose. */
  orders: [DateOrder, ...DateOrder[]];
  /** A date that the orders read differently. */
  exampleText: string;
}

function getMedianGap(datesByText: DatesByText): number {
  const dates = [...new Set(datesByText.values())].slice(0, GAP_SAMPLE_SIZE);
  const gaps = dates
    .slice(1)
    .map((date, index) => Math.abs(countDaysBetween(dates[index] ?? date, date)))
    .sort((first, second) => first - second);
  return gaps[Math.floor(gaps.length / 2)] ?? Infinity;
}

function countExclusiveTexts(dates: DatesByText, otherDates: DatesByText): number {
  return [...dates.keys()].filter((text) => !otherDates.has(text)).length;
}

function findDifferingText(dates: DatesByText, otherDates: DatesByText): string | undefined {
  return [...dates.keys()].find((text) => dates.get(text) !== otherDates.get(text));
}

function isPlausibleAlternative(order: DateOrder, dates: DatesByText, best: DatesByText): boolean {
  if (findDifferingText(dates, best) === undefined) return false;
  const isMuchDenser =
    dates.size >= best.size / 2 && getMedianGap(dates) * WRONG_ORDER_GAP_RATIO < getMedianGap(best);
  // Most dates with a two-digit year are also valid year first, which few people write.
  if (order === 'yearFirst') return isMuchDenser || best.size === 0;
  return (
    isMuchDenser ||
    countExclusiveTexts(dates, best) >= countExclusiveTexts(best, dates) * MAX_TYPO_RATIO
  );
}

/** Finds the orders of day, month and year in which `texts` can reasonably be read. */
export async function detectDateOrder(
  texts: readonly string[],
  today: LocalDate,
  job: Job,
): Promise<DateOrderDetection> {
  const dates: Record<DateOrder, DatesByText> = {
    dayFirst: new Map(),
    monthFirst: new Map(),
    yearFirst: new Map(),
  };
  const validRange = { start: MIN_DATE, end: today };
  await forEachInChunks([...new Set(texts)], job, (text) => {
    const readings = parseDate(text);
    for (const order of DATE_ORDERS) {
      const fields = readings?.[order];
      const date = fields && formatDateFields(fields, getYear(today) - 1);
      if (date && isInRange(date, validRange) && isLocalDate(date)) dates[order].set(text, date);
    }
  });

  const bestOrder = dates.monthFirst.size > dates.dayFirst.size ? 'monthFirst' : 'dayFirst';
  const best = dates[bestOrder];
  const alternatives = DATE_ORDERS.filter((order) =>
    isPlausibleAlternative(order, dates[order], best),
  );
  const [exampleText = ''] = alternatives.map((order) => findDifferingText(dates[order], best));
  return { orders: [bestOrder, ...alternatives], exampleText };
}

/** Returns `chosenOrder` if it is among the detected orders, and otherwise the most likely one. */
export function chooseDateOrder(
  { orders }: DateOrderDetection,
  chosenOrder: DateOrder | undefined,
): DateOrder {
  return orders.find((order) => order === chosenOrder) ?? orders[0];
}

export function isDateOrderUnclear(
  detection: DateOrderDetection,
  chosenOrder: DateOrder | undefined,
): boolean {
  return detection.orders.length > 1 && chooseDateOrder(detection, chosenOrder) !== chosenOrder;
}
