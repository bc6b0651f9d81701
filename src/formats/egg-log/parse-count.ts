import { sumBy } from '@/domain/collections';

import { isPlaceholder } from '../spreadsheet/cell-values';

/** Three decimals do not match, because "1,000" and "1.000" can also be a thousand. */
const NUMBER = /^([+-]?\d+(?:[.,](?:\d{1,2}|\d{4,}))?(?:e[+-]?\d+)?)(?:\s*eggs?)?$/;
const SUM = /^\d+(?:\s*\+\s*\d+)+$/;
const YES = /^(?:y|yes|true|ja|oui|s[ií]|wahr|vrai|laid|egg)$/;
const NO = /^(?:n|no|false|none|nil|no eggs?|broody|mou?lting|nein|nee|non|falsch|faux)$/;
const TICK = /[✓✔✅☑√]|🥚/g;
const CROSS = /[x×✗✘✕✖❌]/g;
const TALLY_STROKE = /[|i/*•]/g;
const IGNORED_CHARACTERS = /[\s\ufe0f]/g;

export function isNumberCell(cell: string): boolean {
  return /^[+-]?[\d.,]+$/.test(cell);
}

export function isYesOrNo(cell: string): boolean {
  return YES.test(cell.toLowerCase()) || NO.test(cell.toLowerCase());
}

export function hasCross(cell: string): boolean {
  return cell.search(CROSS) >= 0;
}

export function hasTick(cell: string): boolean {
  return cell.search(TICK) >= 0;
}

/**
 * Parses a number, a yes or no, or a run of marks worth one egg each. Returns null for a blank
 * cell and NaN for other text. With `isCrossZero`, for a log that uses ticks, a cross is no egg.
 */
export function parseCount(cell: string, isCrossZero: boolean): number | null {
  if (isPlaceholder(cell)) return null;
  const text = cell.normalize('NFKC').toLowerCase().replace('−', '-');
  const numberText = NUMBER.exec(text)?.[1];
  if (numberText) return Number(numberText.replace(',', '.'));
  if (SUM.test(text)) return sumBy(text.split('+'), Number);
  if (YES.test(text)) return 1;
  if (NO.test(text)) return 0;

  const marks = text.replace(IGNORED_CHARACTERS, '');
  const pattern = [TICK, CROSS, TALLY_STROKE].find((mark) => marks.replace(mark, '') === '');
  if (!pattern) return NaN;
  return pattern === CROSS && isCrossZero ? 0 : Array.from(marks).length;
}
