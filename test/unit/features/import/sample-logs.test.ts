import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import expectedResults from '../../../fixtures/egg-logs/expected.json';
import { importIntoEmptyStore, openImporter, readSheets } from '../../../support/import';
import { getEggLogPath, writeWorkbook } from '../../../support/spreadsheets';

const READABLE_SAMPLES = Object.entries(expectedResults)
  .filter(([, result]) => !('asks' in result) && !('orRefuses' in result))
  .map(([fileName, { days, credits = {}, refusedLines = [] }]) => ({
    fileName,
    expected: { days, credits, refusedLines },
  }));

/** Each pattern captures the day of a date in March 2025, and the first also its time. */
const SAMPLE_DATE_PATTERNS = [
  /^2025-03-(\d\d)(?:[ T](\d\d:\d\d))?/,
  /^3\/(\d\d)\/2025/,
  /(\d\d)[ .-](?:03|Mar)\w*[ .-](?:20)?25$/,
  /^March (\d\d)/,
];

function toTypedCell(text: string) {
  const [, day, time = '00:00'] =
    SAMPLE_DATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (day) return new Date(`2025-03-${day}T${time}Z`);
  if (text === '') return null;
  return Number.isNaN(Number(text)) ? text : Number(text);
}

function readSample(fileName: string) {
  return readFileSync(getEggLogPath(fileName));
}

test.each(READABLE_SAMPLES)(
  '$fileName gives its expected result',
  async ({ fileName, expected }) => {
    expect(await importIntoEmptyStore(readSample(fileName))).toEqual(expected);
  },
);

test.each(READABLE_SAMPLES)(
  '$fileName gives the same as a workbook',
  async ({ fileName, expected }) => {
    const { data } = Papa.parse<string[]>(
      readSample(fileName)
        .toString()
        .replace(/\r?\n$/, ''),
    );
    const rows = data.map((cells) => cells.map(toTypedCell));
    expect(rows.flat()).toContainEqual(expect.any(Date));
    expect(await importIntoEmptyStore(await writeWorkbook({ Sheet1: rows }))).toEqual(expected);
  },
);

test('Windows-1252 text is refused with its encoding and the fix', async () => {
  await expect(readSheets(readSample('windows-1252.csv'))).rejects.toThrow(
    /Windows-1252.*workbook.*CSV UTF-8/,
  );
});

test('dates that are valid in both orders raise a question', async () => {
  const { previewEggs } = await openImporter();
  expect((await previewEggs(readSample('day-or-month.csv'))).status).toBe('question');
});

test.each([
  ['dayFirst', { '2025-04-03': 2, '2025-05-04': 3, '2025-06-05': 1 }],
  ['monthFirst', { '2025-03-04': 2, '2025-04-05': 3, '2025-05-06': 1 }],
] as const)('the answer %s decides the dates', async (dateOrder, expectedDays) => {
  const { days } = await importIntoEmptyStore(readSample('day-or-month.csv'), { dateOrder });
  expect(days).toEqual(expectedDays);
});

test('each refused line has its own cause', async () => {
  const { previewEggs } = await openImporter();
  const { log } = await previewEggs(readSample('bad-rows.csv'));
  expect(log.refusedLines.map((line) => line.cause)).toEqual([
    '“2025-02-30”: This is not a real date.',
    '“-1”: A count can’t be negative.',
    '“2.5”: This isn’t a whole number.',
    '“lots”: This isn’t a number of eggs.',
    '“2099-01-01”: This date is in the future.',
  ]);
});
