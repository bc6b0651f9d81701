/**
 * Matches text that a spreadsheet would change unless an apostrophe precedes it: a formula, or a
 * band or batch number such as "007", "3-12" or "12E4". Existing apostrophes match too, so that
 * removing one always restores the text.
 */
export const ESCAPED_TEXT = /^'*(?:[=+\-@\t\r]|(?:0\d+|\d+[-/:eE]\d+|\d{12,})$)/;

/** Removes the apostrophe that the CSV export puts before `ESCAPED_TEXT`. */
export function unescapeText(cell: string): string {
  return cell.startsWith("'") && ESCAPED_TEXT.test(cell) ? cell.slice(1) : cell;
}
