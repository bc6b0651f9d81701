import { strToU8, zipSync, type Unzipped } from 'fflate';

import { sumBy } from '@/domain/collections';

import { checkRowCount } from './limits';

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const CELL_END = strToU8('</c>');
const ROW_END = strToU8('</row>');
const WORKSHEET_START = '<worksheet><sheetData>';
const WORKSHEET_END = '</sheetData></worksheet>';
const MIN_PART_BYTES = 64 * 1024;
/** Every part repeats the shared strings. A bounded count keeps the total time linear. */
const MAX_PART_COUNT = 24;

interface SplitWorkbook {
  partCount: number;
  /** Builds an xlsx file with every sheet, and one consecutive range of each sheet's rows. */
  buildPart(partIndex: number): Uint8Array;
}

/** Returns the offset after the first `tag` from `start` on, or the length of `xml`. */
function findTagEnd(xml: Uint8Array, tag: Uint8Array, start: number): number {
  let matchedLength = 0;
  for (let offset = start; offset < xml.length; offset++) {
    matchedLength = xml[offset] === tag[matchedLength] ? matchedLength + 1 : 0;
    if (matchedLength === tag.length) return offset + 1;
  }
  return xml.length;
}

/** Counts without parsing, which is far slower. An empty, formatted cell has no end tag. */
function countFilledRows(xml: Uint8Array): number {
  let rowCount = 0;
  let offset = findTagEnd(xml, CELL_END, 0);
  while (offset < xml.length) {
    rowCount += 1;
    offset = findTagEnd(xml, CELL_END, findTagEnd(xml, ROW_END, offset));
  }
  return rowCount;
}

function findRowBoundary(xml: Uint8Array, fraction: number): number {
  return fraction === 0 ? 0 : findTagEnd(xml, ROW_END, Math.floor(xml.length * fraction));
}

/** Each cell carries its own address, so the rows of a slice keep their numbers. */
function sliceWorksheet(xml: Uint8Array, startFraction: number, endFraction: number): Uint8Array {
  const start = findRowBoundary(xml, startFraction);
  if (start === xml.length) return strToU8(WORKSHEET_START + WORKSHEET_END);
  const end = findRowBoundary(xml, endFraction);
  const prefix = strToU8(start > 0 ? WORKSHEET_START : '');
  const suffix = strToU8(end < xml.length ? WORKSHEET_END : '');
  const slice = new Uint8Array(prefix.length + end - start + suffix.length);
  slice.set(prefix);
  slice.set(xml.subarray(start, end), prefix.length);
  slice.set(suffix, slice.length - suffix.length);
  return slice;
}

/**
 * Packs `entries` as small, uncompressed xlsx files. Given a whole workbook, read-excel-file
 * inflates any entry above 512 kB in a Worker, which Hermes lacks, and parses without yielding.
 */
export function splitWorkbook(entries: Unzipped): SplitWorkbook {
  const worksheets = Object.entries(entries).filter(([path]) => WORKSHEET_PATH.test(path));
  checkRowCount(sumBy(worksheets, ([, xml]) => countFilledRows(xml)));
  const byteCount = sumBy(worksheets, ([, xml]) => xml.length);
  const partCount = Math.min(MAX_PART_COUNT, Math.floor(byteCount / MIN_PART_BYTES) + 1);

  function buildPart(partIndex: number): Uint8Array {
    const slices = worksheets.map(([path, xml]) => [
      path,
      sliceWorksheet(xml, partIndex / partCount, (partIndex + 1) / partCount),
    ]);
    return zipSync({ ...entries, ...Object.fromEntries(slices) }, { level: 0 });
  }

  return { partCount, buildPart };
}
