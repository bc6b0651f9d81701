import { Refusal } from './refusal';

const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the group separator of "1,234.50", "1.234,50", "1 234" or "1,234,567". */
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/**
 * Parses a typed number whose decimal separator is a point or a comma.
 * Throws a `Refusal` for text that is not a number, or that has two readings, such as "1,250".
 */
export function parseDecimal(input: string): number {
  const text = input.trim().replace('−', '-');
  if (AMBIGUOUS_NUMBER.test(text)) {
    const wholeReading = text.replace(/[.,]/, '');
    const decimalReading = text.endsWith('0') ? text.slice(0, -1) : `${text}0`;
    throw new Refusal(
      'invalidInput',
      `“${text}” can be read two ways. Type ${wholeReading} or ${decimalReading}.`,
    );
  }
  const groupSeparator = GROUPED_NUMBER.exec(text)?.[1];
  const ungroupedText = groupSeparator ? text.replaceAll(groupSeparator, '') : text;
  if (!PLAIN_NUMBER.test(ungroupedText)) throw new Refusal('invalidInput', 'Enter a number.');
  return Number(ungroupedText.replace(',', '.'));
}
