import { getLocales } from 'expo-localization';

import { getToday, getYear, type DateRange, type LocalDate } from '@/domain/dates';
import type { Currency } from '@/domain/schemas/fields';
import type { TemperatureUnit, WeightUnit } from '@/domain/schemas/settings';
import { convertFromCelsius, convertFromKilograms, MINOR_UNITS_PER_MAJOR } from '@/domain/units';

const { regionCode, decimalSeparator, digitGroupingSeparator } = getLocales()[0];

/** The app's text is English, so formats combine that language with the device's region. */
export const FORMAT_LOCALE = regionCode ? `en-${regionCode}` : 'en';

// English locales ignore a region's decimal comma, in prices ("en-DE") or in all numbers ("en-BR").
const DECIMAL_COMMA_LOCALE = digitGroupingSeparator === '.' ? 'de' : 'fr';
const NUMBER_LOCALE = decimalSeparator === ',' ? DECIMAL_COMMA_LOCALE : FORMAT_LOCALE;

/** Shown in place of a figure that cannot be calculated. */
export const NO_VALUE = '—';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl formatter is slow on Hermes, so each one is cached.
const dateFormatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
const numberFormatters: Record<number, Intl.NumberFormat> = {};
const moneyFormatters: Partial<Record<Currency, Intl.NumberFormat>> = {};

/** Without `style`, formats as day and month, and adds the year if it is not the current one. */
export function formatDate(date: LocalDate, style?: DateStyle): string {
  const dateStyle = style ?? (getYear(date) === getYear(getToday()) ? 'dayMonth' : 'dayMonthYear');
  dateFormatters[dateStyle] ??= new Intl.DateTimeFormat(FORMAT_LOCALE, {
    ...DATE_STYLES[dateStyle],
    timeZone: 'UTC',
  });
  return dateFormatters[dateStyle].format(Date.parse(date));
}

/** Shows both years if they differ, and otherwise at most the year of `end`. */
export function formatDateRange({ start, end }: DateRange): string {
  if (start === end) return formatDate(start);
  return getYear(start) === getYear(end)
    ? `${formatDate(start, 'dayMonth')} to ${formatDate(end)}`
    : `${formatDate(start, 'dayMonthYear')} to ${formatDate(end, 'dayMonthYear')}`;
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  numberFormatters[maximumFractionDigits] ??= new Intl.NumberFormat(NUMBER_LOCALE, {
    maximumFractionDigits,
  });
  return numberFormatters[maximumFractionDigits].format(value);
}

export function formatPercentage(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`;
}

/** Replaces the decimal point in `numberText` with the region's decimal separator. */
export function localizeDecimalSeparator(numberText: string): string {
  return decimalSeparator === ',' ? numberText.replace('.', ',') : numberText;
}

/** Formats "1 egg" or "1,204 eggs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatMoney(amountMinor: number, currency: Currency): string {
  moneyFormatters[currency] ??= new Intl.NumberFormat(NUMBER_LOCALE, {
    style: 'currency',
    currency,
  });
  return moneyFormatters[currency].format(amountMinor / MINOR_UNITS_PER_MAJOR);
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${formatNumber(convertFromKilograms(weightKg, unit), 2)} ${unit}`;
}

/** Formats whole degrees without the unit letter, as "7°". */
export function formatDegrees(celsius: number, unit: TemperatureUnit): string {
  return `${Math.round(convertFromCelsius(celsius, unit))}°`;
}

/** Formats "7°C". */
export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  return formatDegrees(celsius, unit) + unit;
}

/** Formats "14° / 7°C". */
export function formatHighAndLow(
  { highC, lowC }: { highC: number; lowC: number },
  unit: TemperatureUnit,
): string {
  return `${formatDegrees(highC, unit)} / ${formatTemperature(lowC, unit)}`;
}

/** Joins the non-empty `details` as "A · B". */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Replaces each space in `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
