import { addDays, type LocalDate } from '@/domain/dates';

import { getMonthNumber, isWeekdayName } from './date-words';
import { createWordSet, isDigits, splitWords } from './words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day is from 1 to 31, and may not exist in that month. */
export interface DateFields {
  /** Null if the text has no year. */
  year: number | null;
  month: number;
  day: number;
}

/** What a text means under each order. Null where that order cannot apply. */
type DateReadings = Record<DateOrder, DateFields | null>;

const MAX_TEXT_LENGTH = 80;
/** The rest of the text includes any UTC offset: the day is the one written, in every time zone. */
const TRAILING_TIME =
  /(\d)(?:t|\.?,?\s+(?:at |[-@] )?)\d{1,2}(?:[:h]\d\d|\.\d\d|\s?[ap]\.?m\b)(?!.* \d{4}$).*$/i;
const TIME = /\b\d{1,2}(?::\d\d){1,2}(?:\s?[ap]m\b)?/i;
const NUMERIC_DATE = /\d\s?[./\-–年月]\s?\d|\d \d\d? \d{4}/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
/** Days since `SERIAL_EPOCH`, as a date cell shows after losing its format. Spans 1982 to 2064. */
const SERIAL_NUMBER = /^[345]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const FILLER_WORDS = createWordSet('st nd rd th er of the de del le den at am pm');

/** Returns NaN for digits that are not a year. */
function parseYear(digits: string): number {
  if (digits.length === 2) return Number(digits) + (digits >= '90' ? 1900 : 2000);
  return digits.length === 4 ? Number(digits) : NaN;
}

function createFields(year: string | undefined, month = '', day = ''): DateFields | null {
  const fields = { year: year ? parseYear(year) : null, month: Number(month), day: Number(day) };
  const isInRange = fields.month >= 1 && fields.month <= 12 && fields.day >= 1 && fields.day <= 31;
  return isInRange && !Number.isNaN(fields.year) ? fields : null;
}

function createSingleReading(fields: DateFields | null): DateReadings | null {
  return fields && { dayFirst: fields, monthFirst: fields, yearFirst: fields };
}

function parseNumericDate([first, second, third]: readonly string[]): DateReadings | null {
  if (first?.length === 4) return createSingleReading(createFields(first, second, third));
  const readings = {
    dayFirst: createFields(third, second, first),
    monthFirst: createFields(third, first, second),
    yearFirst: createFields(first, second, third),
  };
  return Object.values(readings).some(Boolean) ? readings : null;
}

function parseNamedMonthDate(
  monthName: string,
  [first, second]: readonly string[],
): DateReadings | null {
  const month = String(getMonthNumber(monthName));
  const [year, day] = first?.length === 4 ? [first, second] : [second, first];
  return createSingleReading(createFields(year, month, day));
}

/** Parses a date as people and spreadsheets write it. Returns null for any other text. */
export function parseDate(text: string): DateReadings | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (SERIAL_NUMBER.test(text)) return parseDate(addDays(SERIAL_EPOCH, parseInt(text, 10)));

  const dateText = text
    .replace(TRAILING_TIME, '$1')
    .replace(TIME, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const words = splitWords(dateText).filter((word) => !FILLER_WORDS.has(word));
  const numbers = words.filter(isDigits);
  const names = words.filter((word) => !isDigits(word));
  // The last name is the month, because "mar" before it abbreviates Tuesday in three languages.
  const monthName = numbers.length <= 2 ? names.findLast(getMonthNumber) : undefined;
  if (!names.every((name) => name === monthName || isWeekdayName(name))) return null;

  if (monthName) {
    const isDayRange = numbers.length === 2 && words.at(-1) === monthName;
    return isDayRange ? null : parseNamedMonthDate(monthName, numbers);
  }
  return numbers.length <= 3 && NUMERIC_DATE.test(dateText) ? parseNumericDate(numbers) : null;
}

/** Formats `fields` as `YYYY-MM-DD`, without checking that the day exists. */
export function formatDateFields({ year, month, day }: DateFields, defaultYear: number): LocalDate {
  return [year ?? defaultYear, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Returns true if `text` is a date with a year. */
export function isFullDate(text: string): boolean {
  return Object.values(parseDate(text) ?? {}).some((fields) => fields?.year);
}
