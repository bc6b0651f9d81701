import Papa from 'papaparse';

import { groupBy } from '@/domain/collections';
import type { Job } from '@/domain/job';
import { findMaxBy } from '@/domain/ranking';
import { Refusal } from '@/domain/refusal';

import type { ByteStream } from '../byte-stream';
import { decodeText } from '../decode-text';
import { checkRowCount, limitColumns } from './limits';
import type { SheetRow } from './sheet';
import { unescapeText } from './text-escape';

/** The comma is last, so that it loses a tie: it is also a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];
const CHUNK_LENGTH = 16_384;
const ENCODING_MESSAGE =
  'This file’s encoding isn’t UTF-8 (it may be Windows-1252 or UTF-16), so names could be garbled. Pick the .xlsx workbook instead, or save it as “CSV UTF-8”.';

/**
 * Returns the delimiter that splits the most rows into an equal number of cells. Papa Parse's own
 * guess uses the average number, and fails on two columns under a title or a `sep=` line.
 */
function findDelimiter(sampleText: string): string | undefined {
  return findMaxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(sampleText, { delimiter, preview: 50 });
    const splitRows = data.filter((cells) => cells.length > 1);
    const groups = [...groupBy(splitRows, (cells) => cells.length).values()];
    return Math.max(0, ...groups.map((group) => group.length));
  });
}

/** Calls `onChunk` for each chunk of `text` in turn, and waits for it before parsing the next. */
function parseInChunks(
  text: string,
  onChunk: (chunk: Papa.ParseResult<string[]>) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: findDelimiter(text.slice(0, CHUNK_LENGTH)),
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        onChunk(chunk).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    });
  });
}

export async function readDelimitedText(stream: ByteStream, job: Job): Promise<SheetRow[]> {
  const rawText = await decodeText(stream, ENCODING_MESSAGE);
  // Papa Parse accepts one kind of line ending per file, and an edited file can mix them.
  const text = rawText.replace(/\r+\n|\r/g, '\n');
  const rows: SheetRow[] = [];
  let lineNumber = 0;

  await parseInChunks(text, async ({ data, errors, meta }) => {
    // An unbalanced quote joins the following lines into one cell, which would hide their eggs.
    const [quoteError] = errors;
    if (quoteError) {
      throw new Refusal(
        'invalidInput',
        `Line ${lineNumber + (quoteError.row ?? 0) + 1} has a stray quotation mark ("). Remove it and try again.`,
      );
    }
    for (const rawCells of data) {
      lineNumber += 1;
      const cells = rawCells.map((cell) => unescapeText(cell).trim());
      if (cells.some(Boolean)) rows.push({ lineNumber, cells: limitColumns(cells) });
    }
    checkRowCount(rows.length);
    await job.reportProgress(meta.cursor / text.length);
  });
  return rows;
}
