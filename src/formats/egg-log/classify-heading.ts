import { isDigits, splitWords } from '../spreadsheet/words';
import {
  COLOUR_WORDS,
  DATE_WORDS,
  EGG_WORDS,
  FLOCK_WORDS,
  HEN_WORDS,
  LEDGER_WORDS,
  NEUTRAL_WORDS,
  PERIOD_WORDS,
  QUANTITY_WORDS,
  SPECIES_WORDS,
  STATISTIC_WORDS,
  SUBTOTAL_WORDS,
  TOTAL_WORDS,
  UNCREDITED_WORDS,
  UNRELATED_WORDS,
} from './vocabulary';

/**
 * What a heading says about the numbers under it:
 * - `total`: "Total", "Total eggs"
 * - `count`: "Eggs", "Quantity"
 * - `possibleCount`: an egg word among unknown ones, as in "Eggs we got" or "Egg Sheeran"
 * - `subtotal`: "AM", "Brown", "Duck eggs", "Unknown", "?"
 * - `unrelated`: "Feed kg", "Eggs sold", "Hens"
 * - `unknown`: anything else, which may be a hen's name
 */
export type HeadingKind =
  'total' | 'count' | 'possibleCount' | 'subtotal' | 'unrelated' | 'unknown';

const PER_DAY = /per day|\/ ?day|pro tag|par jour|por d[ií]a|per dag/i;
const UNRELATED_PATTERN =
  /[%°$£€]|\d[ -]?day|to[ _]date|^egg ?(#|no\b|nr\b|number)|^(nest(ing)? )?box$/i;
const DAILY_FIGURE = /^(today|daily)$/i;
const NUMBERED_HEN = /^(hen|chicken|bird)[ _#]*(\d+|[a-h])$/i;
/** "A.M." and "P.M." otherwise split into single letters. */
const DOTTED_MERIDIEM = /\b([ap])\.m\b/i;
const ORDINAL = /\b\d(st|nd|rd|th)\b/i;

function listSignificantWords(heading: string): string[] {
  const text = heading
    .replace(PER_DAY, '')
    .replace(DOTTED_MERIDIEM, '$1m')
    .replace(ORDINAL, 'first');
  return splitWords(text).filter(
    (word) => !isDigits(word) && !NEUTRAL_WORDS.has(word) && !DATE_WORDS.has(word),
  );
}

export function classifyHeading(heading: string): HeadingKind {
  const words = listSignificantWords(heading.replaceAll('🥚', ' eggs '));
  const hasWord = (...wordSets: ReadonlySet<string>[]): boolean =>
    words.some((word) => wordSets.some((wordSet) => wordSet.has(word)));

  if (UNRELATED_PATTERN.test(heading)) return 'unrelated';
  if (hasWord(UNRELATED_WORDS, LEDGER_WORDS, PERIOD_WORDS, STATISTIC_WORDS)) return 'unrelated';
  if (NUMBERED_HEN.test(heading)) return 'unknown';
  if (DAILY_FIGURE.test(heading)) return 'count';
  if (/^\?+$/.test(heading)) return 'subtotal';
  if (words.length === 0) return /[a-z]{2}/i.test(heading) ? 'unrelated' : 'unknown';

  const countWordSets = [EGG_WORDS, QUANTITY_WORDS, TOTAL_WORDS];
  const subtotalWordSets = [SUBTOTAL_WORDS, COLOUR_WORDS, UNCREDITED_WORDS];
  const knownWordSets = [...countWordSets, ...subtotalWordSets, SPECIES_WORDS];
  if (!words.every((word) => knownWordSets.some((wordSet) => wordSet.has(word)))) {
    return hasWord(EGG_WORDS) ? 'possibleCount' : 'unknown';
  }
  if (hasWord(...subtotalWordSets)) return 'subtotal';
  if (hasWord(SPECIES_WORDS)) return hasWord(EGG_WORDS) ? 'subtotal' : 'unrelated';
  return hasWord(TOTAL_WORDS) ? 'total' : 'count';
}

/** Matches "Flock" and "Coop name". */
export function isFlockHeading(heading: string): boolean {
  const words = splitWords(heading).filter((word) => word !== 'name');
  return words.length === 1 && words.every((word) => FLOCK_WORDS.has(word));
}

/** Matches "Hen", "Bird name", "Laid by" and "Which hens laid?", but not "Who collected". */
export function isHenNameHeading(heading: string): boolean {
  if (/^laid.?by$/i.test(heading)) return true;
  const words = splitWords(heading).filter((word) => !/^(which|that|laid|id|s|names)$/.test(word));
  return words.length > 0 && words.every((word) => HEN_WORDS.has(word) || SPECIES_WORDS.has(word));
}

/** Returns "Hazel" for "Hazel", "Hazel’s eggs" and "Eggs - Hazel". */
export function extractHenName(heading: string): string {
  return heading.replace(/(['’]s)?[\s_(-]+eggs\)?$|^eggs[\s_:-]+(from |by )?/i, '');
}
