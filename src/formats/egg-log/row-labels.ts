import { getMonthNumber } from '../spreadsheet/date-words';
import { isDigits, splitWords } from '../spreadsheet/words';
import {
  EGG_WORDS,
  NEUTRAL_WORDS,
  PERIOD_WORDS,
  QUANTITY_WORDS,
  STATISTIC_WORDS,
  TOTAL_WORDS,
} from './vocabulary';

function isAggregateWord(word: string): boolean {
  return TOTAL_WORDS.has(word) || STATISTIC_WORDS.has(word);
}

function isPeriodWord(word: string): boolean {
  return PERIOD_WORDS.has(word) || getMonthNumber(word) > 0;
}

function isLabelWord(word: string): boolean {
  if (isAggregateWord(word) || isPeriodWord(word) || isDigits(word)) return true;
  return EGG_WORDS.has(word) || NEUTRAL_WORDS.has(word);
}

/** Matches "Total", "March total" and "Average eggs", but not a note such as "total chaos". */
export function isSummaryLabel(cell: string): boolean {
  const words = splitWords(cell);
  return words.some(isAggregateWord) && words.every(isLabelWord);
}

/** Matches "March", "March 2025" and "Week 12". */
export function isPeriodLabel(cell: string): boolean {
  const [firstWord = '', ...otherWords] = splitWords(cell);
  return isPeriodWord(firstWord) && otherWords.length <= 1 && otherWords.every(isDigits);
}

/** Returns what `title` says besides eggs laid and a period: "sold" for "Eggs sold in May 2025". */
export function getTitleSubject(title: string): string {
  return splitWords(title)
    .filter((word) => !isPeriodWord(word) && !isDigits(word))
    .filter((word) => ![EGG_WORDS, QUANTITY_WORDS, NEUTRAL_WORDS].some((words) => words.has(word)))
    .join(' ');
}

/** Returns the first year in a title or sheet name, such as "Eggs 2024". */
export function findYear(text: string): number | undefined {
  const yearText = splitWords(text).find((word) => /^(199|20\d)\d$/.test(word));
  return yearText ? Number(yearText) : undefined;
}
