import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { createJob, JobCancelledError } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import { formatCsvRows } from '@/formats/csv-export/csv-text';
import { readSpreadsheet } from '@/formats/spreadsheet/read-spreadsheet';
import { splitWorkbook } from '@/formats/spreadsheet/split-workbook';

import { readSheets } from '../../support/import';
import { createMemoryFile, writeWorkbook } from '../../support/spreadsheets';

const LONG_SHEET_ROWS = Array.from({ length: 3_000 }, (_name, index) => ({
  lineNumber: index + 1,
  cells: [String(index), `Zoë, "hen"\nnumber ${index}`],
}));

function writeLongWorkbook() {
  return writeWorkbook({ Long: LONG_SHEET_ROWS.map((row) => row.cells), Short: [['a']] });
}

test('a file above 20 MB is refused without being read', async () => {
  const file = { name: 'log.csv', size: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };
  await expect(readSpreadsheet(file, createJob())).rejects.toThrow('larger than 20 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a header and 200,000 rows are accepted', async () => {
  const [{ rows }] = await readSheets('a,b\n'.repeat(200_001));
  expect(rows).toHaveLength(200_001);
});

test('a header and 200,001 rows are refused', async () => {
  await expect(readSheets('a,b\n'.repeat(200_002))).rejects.toThrow('more than 200,000 rows');
});

test('251 filled columns are refused', async () => {
  await expect(readSheets('1,'.repeat(251))).rejects.toThrow('more than 250 columns');
});

test('a workbook that declares more than 100 MB of content is refused', async () => {
  const archive = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(200_000) }));
  const originalSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(101 * 1024 * 1024, originalSizeOffset);
  await expect(readSheets(archive)).rejects.toThrow('more than 100 MB');
});

test.each(['', '\n,,\n'])('the blank file %j is refused', async (content) => {
  await expect(readSheets(content)).rejects.toThrow('This file is empty');
});

test('UTF-16 text is refused with its encoding', async () => {
  await expect(readSheets(Buffer.from('\uFEFFDate,Eggs', 'utf16le'))).rejects.toThrow('UTF-16');
});

test('an unclosed quote is refused with its line', async () => {
  await expect(readSheets('Date,Eggs,Notes\n2025-03-13,2,"big\n2025-03-14,3,')).rejects.toThrow(
    'Line 2 has a stray quotation mark',
  );
});

test('an archive that is not a workbook is refused', async () => {
  await expect(readSheets(zipSync({ 'content.xml': strToU8('<a/>') }))).rejects.toThrow(
    'isn’t an Excel workbook',
  );
});

test('a truncated workbook is refused', async () => {
  const workbook = await writeWorkbook({ Eggs: [['Date']] });
  await expect(readSheets(workbook.subarray(0, 900))).rejects.toThrow('damaged');
});

test('a workbook whose content differs from its checksum is refused', async () => {
  const entries = unzipSync(await writeWorkbook({ Eggs: [[2]] }));
  const workbook = Buffer.from(zipSync(entries, { level: 0 }));
  workbook.write('<v>3', workbook.indexOf('<v>2'));
  await expect(readSheets(workbook)).rejects.toThrow('This file is damaged');
});

test('a flipped bit in a workbook is refused or leaves the cells unchanged', async () => {
  const workbook = await writeWorkbook({ Eggs: [['Date'], [new Date('2025-03-13')]] });
  const expectedSheets = await readSheets(workbook);
  for (let offset = 0; offset < workbook.length; offset += 7) {
    const bytes = Buffer.from(workbook);
    bytes[offset] ^= 1;
    const result = await readSheets(bytes).catch((error) => error);
    if (!(result instanceof Refusal)) expect(result).toEqual(expectedSheets);
  }
});

test('a workbook with ZIP64 fields is read', async () => {
  const [{ rows }] = await readSheets(readFileSync('test/fixtures/workbooks/zip64.xlsx'));
  expect(rows[1].cells).toEqual(['2025-03-13', '2']);
});

test('quoted cells survive the chunk boundaries of a long text', async () => {
  const [{ rows }] = await readSheets(formatCsvRows(LONG_SHEET_ROWS.map((row) => row.cells)));
  expect(rows).toEqual(LONG_SHEET_ROWS);
});

test('a workbook read in parts keeps every row and its number', async () => {
  const workbook = await writeLongWorkbook();
  expect(splitWorkbook(unzipSync(workbook)).partCount).toBeGreaterThan(2);
  expect(await readSheets(workbook)).toEqual([
    { name: 'Long', rows: LONG_SHEET_ROWS },
    { name: 'Short', rows: [{ lineNumber: 1, cells: ['a'] }] },
  ]);
});

test('a workbook part is uncompressed, so reading it needs no Worker', async () => {
  const compressionMethods = new Set<number>();
  unzipSync(splitWorkbook(unzipSync(await writeLongWorkbook())).buildPart(0), {
    filter: ({ compression }) => Boolean(compressionMethods.add(compression)),
  });
  expect([...compressionMethods]).toEqual([0]);
});

test('reading stops when the job is cancelled', async () => {
  const job = createJob({ signal: AbortSignal.abort() });
  await expect(readSpreadsheet(createMemoryFile('a,b'), job)).rejects.toThrow(JobCancelledError);
});

test('Windows-1252 text whose only accent is its last byte is refused', async () => {
  await expect(readSheets(Buffer.from('Name\nZoë', 'latin1'))).rejects.toThrow('isn’t UTF-8');
});

test('a workbook with too many rows is refused before it is parsed', () => {
  const xml = strToU8('<row><c><v>1</v></c></row>'.repeat(200_002));
  expect(() => splitWorkbook({ 'xl/worksheets/sheet1.xml': xml })).toThrow(
    'more than 200,000 rows',
  );
});

test('formatted but empty workbook rows do not count towards the row limit', () => {
  const xml = strToU8('<row><c s="1"/></row>'.repeat(200_002));
  expect(() => splitWorkbook({ 'xl/worksheets/sheet1.xml': xml })).not.toThrow();
});

describe.each(['=1+1', "'=1+1", '007', '3-12', '12E4', '1234567890123456'])('text %s', (text) => {
  test('is exported behind an apostrophe', () => {
    expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
  });

  test('is restored from an export that was saved again as a workbook', async () => {
    const [{ rows }] = await readSheets(await writeWorkbook({ Birds: [[`'${text}`]] }));
    expect(rows[0].cells).toEqual([text]);
  });
});
