import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Papa from 'papaparse';

import { sumBy } from '@/domain/collections';
import { DAY_TABLES, RECORD_TABLES } from '@/domain/dataset';
import { createJob, JobCancelledError } from '@/domain/job';
import { formatCsvRows } from '@/formats/csv-export/csv-text';
import { writeCsvFiles } from '@/formats/csv-export/write-csv-files';

import { DATASET_SIZES, generateDataset } from '../../../dev/sample/generate-dataset';
import { createNodeFileService } from '../../../scripts/node-files';
import { createBag } from '../../support/money-records';
import { createTemporaryDirectory } from '../../support/store';

const REQUIRED_FILES = ['eggs', 'birds', 'health', 'vaccinations', 'feed', 'chicks', 'weather'];
const OPTIONAL_FILES = [
  'status-history',
  'weights',
  'incubations',
  'expenses',
  'sales-and-gifts',
  'days-away',
  'settings',
];
const UNEXPORTED_FIELDS = ['id', 'createdAt', 'photoUri'];

const sample = generateDataset(DATASET_SIZES.sample, '2026-06-10', 1);
const flockId = sample.flocks[0].id;
const [hazel, pepper] = sample.birds;

/** Exports the sample dataset with `tables` replaced. Returns each file's text by base name. */
async function exportFiles(tables = {}): Promise<Record<string, string>> {
  const directory = createTemporaryDirectory();
  const fileNames = await writeCsvFiles(
    { ...sample, ...tables },
    createNodeFileService(directory),
    createJob(),
  );
  return Object.fromEntries(
    fileNames.map((name) => [
      name.replace('.csv', ''),
      readFileSync(join(directory, 'exports', name), 'utf8'),
    ]),
  );
}

function parseRows(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

describe('cells', () => {
  test.each([
    ['Zoë', 'Zoë'],
    ['a, b', '"a, b"'],
    ['the "boss"', '"the ""boss"""'],
    ['two\nlines', '"two\nlines"'],
    ['=1+1', `"'=1+1"`],
    ['=1+1\nnote', `"'=1+1\nnote"`],
    ['+1', `"'+1"`],
    ['-3', `"'-3"`],
    ['@home', `"'@home"`],
    ["'=1+1", `"''=1+1"`],
    [-3, '-3'],
    [0, '0'],
    [null, ''],
  ])('%j is written as %j', (cell, expectedText) => {
    expect(formatCsvRows([[cell, 'end']])).toBe(`${expectedText},end\r\n`);
  });
});

describe('files', () => {
  test('the sample flock produces every file', async () => {
    expect(Object.keys(await exportFiles())).toEqual([...REQUIRED_FILES, ...OPTIONAL_FILES]);
  });

  test('an empty optional file is omitted', async () => {
    expect(await exportFiles({ expenses: [] })).not.toHaveProperty('expenses');
  });

  test('an empty required file has a byte order mark and a header', async () => {
    const { birds } = await exportFiles({ birds: [] });
    expect(birds).toBe('\uFEFFName,Flock,Breed,Hatch date,Status,Species,Egg colour,Notes\r\n');
  });

  const populatedTables = [...RECORD_TABLES, ...DAY_TABLES].filter(
    (table) => table !== 'chickPhotos',
  );

  test.each(populatedTables)('the export reads every field of %s', async (table) => {
    const readFields = new Set<string | symbol>(UNEXPORTED_FIELDS);
    const recordingHandler = {
      get(record, field) {
        readFields.add(field);
        return record[field];
      },
    };
    await exportFiles({
      [table]: sample[table].map((record) => new Proxy(record, recordingHandler)),
    });
    expect(Object.keys(sample[table][0]).filter((field) => !readFields.has(field))).toEqual([]);
  });

  test('cancellation leaves no partial file', async () => {
    const files = createNodeFileService(createTemporaryDirectory());
    const job = createJob({ signal: AbortSignal.abort() });
    await expect(writeCsvFiles(sample, files, job)).rejects.toThrow(JobCancelledError);
    expect(await files.listFileNames('exports')).toEqual([]);
  });
});

describe('eggs', () => {
  async function exportDay(fields, tables = {}) {
    const day = { flockId, date: '2026-03-01', credits: {}, spreadFrom: null, ...fields };
    const { eggs } = await exportFiles({ eggDays: [day], ...tables });
    return eggs.split('\r\n').slice(1, -1);
  }

  test('uncredited eggs follow the credits in a row without a hen', async () => {
    expect(await exportDay({ total: 4, credits: { [hazel.id]: 1 } })).toEqual([
      '2026-03-01,Back garden,Hazel,1,',
      '2026-03-01,Back garden,,3,',
    ]);
  });

  test('a logged 0 has a row', async () => {
    expect(await exportDay({ total: 0 })).toEqual(['2026-03-01,Back garden,,0,']);
  });

  test('a spread day names its collection date', async () => {
    expect(await exportDay({ total: 2, spreadFrom: '2026-03-03' })).toEqual([
      '2026-03-01,Back garden,,2,2026-03-03',
    ]);
  });

  test('two hens with one name have distinct rows', async () => {
    const birds = [hazel, { ...pepper, name: 'Hazel' }];
    expect(
      await exportDay({ total: 2, credits: { [hazel.id]: 1, [pepper.id]: 1 } }, { birds }),
    ).toEqual(['2026-03-01,Back garden,Hazel,1,', '2026-03-01,Back garden,Hazel (2),1,']);
  });

  test('the rows of all chunks add up to the stored total', async () => {
    const rows = parseRows((await exportFiles()).eggs);
    expect(sumBy(rows, (row) => Number(row.Eggs))).toBe(sumBy(sample.eggDays, (day) => day.total));
  });
});

test.each([
  ['C', '5,-3'],
  ['F', '41,26.6'],
])('temperatures are numbers in °%s', async (tempUnit, expectedCells) => {
  const day = {
    flockId,
    date: '2026-01-05',
    highC: 5,
    lowC: -3,
    conditions: 'Snow',
    source: 'manual',
  };
  const { weather } = await exportFiles({
    weatherDays: [day],
    settings: { ...sample.settings, tempUnit },
  });
  expect(weather).toContain(`2026-01-05,Back garden,${expectedCells},Snow,By hand`);
});

test('a bag has its weight in the selected unit and its price in major units', async () => {
  const bag = createBag({ flockId, weightKg: 22.6796185, priceMinor: 1250, currency: 'USD' });
  const { feed } = await exportFiles({
    feedBags: [bag],
    settings: { ...sample.settings, weightUnit: 'lb' },
  });
  expect(parseRows(feed)).toMatchObject([{ 'Weight (lb)': '50', Price: '12.50', Currency: 'USD' }]);
});

test.each([
  [{}, ''],
  [{ withdrawalDays: 0 }, '2026-03-01'],
  [{ withdrawalDays: 7, lastDoseDate: '2026-03-05' }, '2026-03-05'],
  [{ withdrawalDays: 7, isStillTreating: true }, 'Still treating'],
])('a health event with %j has the last dose %j', async (fields, expectedText) => {
  const event = { ...sample.healthEvents[0], date: '2026-03-01', ...fields };
  const { health } = await exportFiles({ healthEvents: [event] });
  expect(parseRows(health)[0]['Last dose']).toBe(expectedText);
});
