import { removeAccents } from '@/domain/text';

/** A run of digits, or of Latin, Greek or Cyrillic letters. */
const TOKEN = /\d+|[a-z\u00df-\u024f\u0370-\u04ff]+/g;

/** Splits `text` into numbers and lower-case words without accents. "EggsSold" is two words. */
export function splitWords(text: string): string[] {
  const plainText = removeAccents(text)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replaceAll('œ', 'oe');
  return plainText.match(TOKEN) ?? [];
}

export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

export function hasAnyWord(text: string, wordSet: ReadonlySet<string>): boolean {
  return splitWords(text).some((word) => wordSet.has(word));
}

export function isDigits(word: string): boolean {
  return /^\d+$/.test(word);
}
