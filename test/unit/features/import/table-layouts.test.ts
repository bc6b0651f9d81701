import { setClock } from '../../../support/clock';
import { importIntoEmptyStore, openImporter } from '../../../support/import';
import { writeWorkbook } from '../../../support/spreadsheets';

const EXPECTED_DAYS = { '2025-03-30': 2, '2025-03-31': 1, '2025-04-01': 3 };

beforeEach(() => setClock('2026-06-10T10:00'));

test.each([
  ['no header', '2025-03-30,2\n2025-03-31,1\n2025-04-01,3'],
  ['a title and no header', 'Our eggs\n2025-03-30,2\n2025-03-31,1\n2025-04-01,3'],
  ['a sep= line', 'sep=;\nDate;Eggs\n30/03/2025;2\n31/03/2025;1\n01/04/2025;3'],
  ['mixed line endings', 'Date,Eggs\r\n2025-03-30,2\n2025-03-31,1\r2025-04-01,3'],
  ['a blank date heading', ',Eggs\n2025-03-30,2\n2025-03-31,1\n2025-04-01,3'],
  [
    'a dated title block',
    'Exported,2025-05-01\nHens,4\n\nEggs,Date\n2,2025-03-30\n1,2025-03-31\n3,2025-04-01',
  ],
  [
    'monthly subtotals',
    'Date,Eggs\nMarch,\n2025-03-30,2\n2025-03-31,1\nMarch total,3\n2025-04-01,3\nApril 2025,3\nGrand total:,6',
  ],
  ['repeated headers', 'Date,Eggs\n2025-03-30,2\n2025-03-31,1\n\nDate,Eggs\n2025-04-01,3'],
  [
    'a later header that moves columns',
    'Date,Eggs,Sold\n2025-03-30,2,6\n2025-03-31,1,0\nSold,Date,Eggs\n12,2025-04-01,3',
  ],
  [
    'tables side by side',
    'Date,Eggs,,Date,Eggs\n2025-03-30,2,,2025-04-01,3\n2025-03-31,1,,Total,3',
  ],
  [
    'a form’s timestamp',
    'Timestamp,Date,Eggs\n4/20/2025 9:00:00,3/30/2025,2\n4/20/2025 9:01:00,3/31/2025,1\n4/20/2025 9:02:00,4/1/2025,3',
  ],
  ['serial numbers', 'Date,Eggs\n45746,2\n45747,1\n45748,3'],
  ['year, month and day columns', 'Year,Month,Day,Eggs\n2025,3,30,2\n,,31,1\n,April,1,3'],
  ['a column per month', 'Eggs 2025\nDay,Mar,Apr,Total\n1,,3,3\n30,2,,2\n31,1,,1\nTotal,3,3,6'],
  ['its year in the title', 'Eggs 2025\nDate,Eggs\n30 Mar,2\n31 Mar,1\n1 Apr,3'],
  [
    'zeros on days still to come',
    'Date,Eggs\n2025-03-30,2\n2025-03-31,1\n2025-04-01,3\n2026-12-31,0',
  ],
])('reads a log with %s', async (_name, content) => {
  expect(await importIntoEmptyStore(content)).toEqual({
    days: EXPECTED_DAYS,
    credits: {},
    refusedLines: [],
  });
});

test('reads hens’ names from a second header row', async () => {
  const { credits } = await importIntoEmptyStore(
    'Date,Hens,,Total\n,Hazel,Dot,\n2025-03-30,1,1,2\n2025-03-31,,1,1',
  );
  expect(credits).toEqual({ Hazel: 1, Dot: 2 });
});

test.each([
  ['a month and year', 'Mar-25,3,'],
  ['no label', ',3,'],
  ['a date', '2025-03-31,3,Monthly total'],
])('refuses a subtotal with %s', async (_name, line) => {
  const result = await importIntoEmptyStore(
    `Date,Eggs,Notes\n2025-03-30,2,\n2025-03-31,1,\n${line}\n2025-04-01,3,`,
  );
  expect(result).toMatchObject({ days: EXPECTED_DAYS, refusedLines: [4] });
});

test('a cross among the numbers of a count column is refused, not counted', async () => {
  const result = await importIntoEmptyStore(
    'Date,Eggs\n2025-03-29,x\n2025-03-30,2\n2025-03-31,1\n2025-04-01,3',
  );
  expect(result).toEqual({ days: EXPECTED_DAYS, credits: {}, refusedLines: [2] });
});

test.each([
  ['no dates', 'Name,Breed\nHazel,Sussex'],
  ['only months', 'Month,Eggs\nMarch 2025,80\nApril 2025,91'],
  ['only abbreviated months', 'Month,Eggs\nMar-25,80\nApr-25,91'],
  ['a column per weekday', 'Week of,Mon,Tue,Wed,Thu,Fri,Sat,Sun\n2025-03-17,2,1,2,2,1,0,2'],
  ['only decimals', 'Feed,Eggs\n1.5,3\n2.5,4'],
  ['dates across the top', 'Hen,2025-03-13,2025-03-14,2025-03-15\nHazel,1,0,1\nDot,1,1,1'],
])('refuses a file with %s', async (_name, content) => {
  const { previewEggs } = await openImporter();
  await expect(previewEggs(content)).rejects.toThrow('No list of days');
});

test('a second table under other headings is not read with the first one’s roles', async () => {
  const { previewEggs } = await openImporter();
  const { status } = await previewEggs('Date,Eggs\n2025-03-30,2\nDay,Sold\n2025-03-31,12');
  expect(status).toBe('question');
});

describe('a second table that repeats the header', () => {
  const appendTable = (titles: string) =>
    `Egg log 2025\nDate,Eggs\n2025-03-30,2\n2025-03-31,1\n\n${titles}\nDate,Eggs\n2025-04-01,3`;

  test.each(['April', 'April 2025', '2025', 'Week 14', 'Eggs laid in April', 'Egg log, April'])(
    'continues the log under the title "%s"',
    async (title) => {
      expect((await importIntoEmptyStore(appendTable(`"${title}"`))).days).toEqual(EXPECTED_DAYS);
    },
  );

  test.each(['Eggs sold', 'Sales', 'April sales', 'Weekly totals', ',Farm stand', 'Sales\nApril'])(
    'raises a question under the title %j',
    async (titles) => {
      const { previewEggs } = await openImporter();
      expect((await previewEggs(appendTable(titles))).status).toBe('question');
    },
  );

  test.each([
    ['Sales', ['2025-03-30', '2025-03-31', '2025-05-01']],
    ['Sales\nApril', ['2025-03-30', '2025-03-31']],
  ])(
    'is left out under %j, so that a later month gives the days %j',
    async (titles, expectedDates) => {
      const content = `${appendTable(titles)}\nMay\nDate,Eggs\n2025-05-01,4`;
      const { previewEggs } = await openImporter();
      const [, { key }] = (await previewEggs(content)).log.mappings;
      const { days } = await importIntoEmptyStore(content, {
        rolesByTableKey: { [key]: ['ignored', 'ignored'] },
      });
      expect(Object.keys(days)).toEqual(expectedDates);
    },
  );
});

describe('a workbook with several sheets', () => {
  const createSheet = (heading: string, date: string, count: number) => [
    ['Date', heading],
    [new Date(date), count],
  ];
  const writeSheets = () =>
    writeWorkbook({
      About: [['Our hens']],
      Sales: createSheet('Eggs', '2025-03-20', 12),
      'Last year': createSheet('Count', '2024-12-31', 2),
      'This year': createSheet('Eggs', '2025-01-01', 3),
      'This year (2)': createSheet('Eggs', '2025-01-01', 3),
      Sheet6: createSheet('Feed kg', '2025-01-05', 20),
    });

  test('imports each egg log once, and no other sheet', async () => {
    const { days } = await importIntoEmptyStore(await writeSheets());
    expect(days).toEqual({ '2024-12-31': 2, '2025-01-01': 3 });
  });

  test('imports the sheets that the keeper selects', async () => {
    const { days } = await importIntoEmptyStore(await writeSheets(), { sheetNames: ['Sales'] });
    expect(days).toEqual({ '2025-03-20': 12 });
  });
});

test('a sale in a list of events is refused, not counted', async () => {
  const result = await importIntoEmptyStore(
    'Date,Type,Quantity\n2025-03-30,Laid,2\n2025-03-30,Sold,12',
  );
  expect(result).toMatchObject({ days: { '2025-03-30': 2 }, refusedLines: [3] });
});
