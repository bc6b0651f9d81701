import { parseDate } from '@/formats/spreadsheet/parse-date';

import { setClock } from '../../support/clock';
import { importIntoEmptyStore, openImporter } from '../../support/import';

function createLog(dateCells: string[]) {
  return ['Date,Eggs', ...dateCells.map((cell) => `${cell},2`)].join('\n');
}

beforeEach(() => setClock('2026-06-10T10:00'));

test.each([
  '2025-03-14',
  '2025/3/14',
  '20250314',
  '2025年3月14日',
  '2025. 03. 14.',
  '45730',
  '45730.99',
  '14/3/25',
  '14. 3. 2025',
  '14-03-2025 23:59:59',
  '14/03/2025 7.30',
  '14/03/2025, 7pm',
  '07:40 14/03/2025',
  '2025-03-14T23:30:00.000Z',
  '2025-03-14T00:10:00+11:00',
  '14th March 2025',
  'Friday the 14th of March, 2025',
  'Mar 14th ’25',
  '14Mar2025',
  '2025-Mar-14',
  'March 14, 2025 at 7:40 AM',
  'Fri Mar 14 2025 07:40:00 GMT-0700',
  'Fri Mar 14 07:40:00 2025',
  '14/03/2025 (Fri)',
  'Fr., 14. März 2025',
  'vendredi 14 mars 2025',
  '14 de marzo de 2025',
])('%s is 14 March 2025', (text) => {
  expect(parseDate(text)?.dayFirst).toEqual({ year: 2025, month: 3, day: 14 });
});

test.each([
  'March 2025',
  '3/2025',
  '2025-03',
  '2025',
  '62, 61',
  'Week 3',
  'Total March 25',
  '10-12 March 2025',
  '10-12 March',
  '10/3 - 16/3',
  '07:40',
])('%s is not a date', (text) => expect(parseDate(text)).toBeNull());

test.each([
  ['a day above 12 in the first field', ['12/03/2025', '13/03/2025'], ['2025-03-12', '2025-03-13']],
  [
    'a day above 12 in the second field',
    ['03/12/2025', '03/13/2025'],
    ['2025-03-12', '2025-03-13'],
  ],
  ['equal days and months', ['03/03/2025'], ['2025-03-03']],
  ['one order in the future', ['07/06/2026', '08/06/2026'], ['2026-06-07', '2026-06-08']],
  ['no year', ['30 May', '31 May'], ['2026-05-30', '2026-05-31']],
  ['no year, later in the year than today', ['30 Aug', '31 Aug'], ['2025-08-30', '2025-08-31']],
  ['no year, over New Year', ['31/12', '1/1'], ['2025-12-31', '2026-01-01']],
  [
    'no year, newest first',
    ['2 Jan', '1 Jan', '31 Dec'],
    ['2025-12-31', '2026-01-01', '2026-01-02'],
  ],
  [
    'a year on the first line only',
    ['30 Dec 2022', '31 Dec', '1 Jan'],
    ['2022-12-30', '2022-12-31', '2023-01-01'],
  ],
])('reads dates with %s', async (_, dateCells, expectedDates) => {
  const { days } = await importIntoEmptyStore(createLog(dateCells));
  expect(Object.keys(days)).toEqual(expectedDates);
});

test.each([
  ['both orders', ['13/03/2025', '03/14/2025', '03/04/2025']],
  ['one mistyped day in a daily log', ['3/1/2025', '3/2/2025', '3/3/2025', '13/4/2025']],
  ['a two-digit year first', ['25-03-13', '25-03-14', '25-03-15']],
])('asks about dates with %s', async (_, dateCells) => {
  const { previewEggs } = await openImporter();
  expect((await previewEggs(createLog(dateCells))).status).toBe('question');
});

test('the keeper can choose the first year of a log without years', async () => {
  const { days } = await importIntoEmptyStore(createLog(['31 Dec', '1 Jan']), { firstYear: 2020 });
  expect(Object.keys(days)).toEqual(['2020-12-31', '2021-01-01']);
});
