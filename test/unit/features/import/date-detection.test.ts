import { setClock } from '../../../support/clock';
import { importIntoEmptyStore, openImporter } from '../../../support/import';

function createLogWithDates(dateCells: string[]) {
  return ['Date,Eggs', ...dateCells.map((cell) => `${cell},2`)].join('\n');
}

beforeEach(() => setClock('2026-06-10T10:00'));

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
])('reads dates with %s', async (_name, dateCells, expectedDates) => {
  const { days } = await importIntoEmptyStore(createLogWithDates(dateCells));
  expect(Object.keys(days)).toEqual(expectedDates);
});

test.each([
  ['both orders', ['13/03/2025', '03/14/2025', '03/04/2025']],
  ['one mistyped day in a daily log', ['3/1/2025', '3/2/2025', '3/3/2025', '13/4/2025']],
  ['a two-digit year first', ['25-03-13', '25-03-14', '25-03-15']],
])('asks about dates with %s', async (_name, dateCells) => {
  const { previewEggs } = await openImporter();
  expect((await previewEggs(createLogWithDates(dateCells))).status).toBe('question');
});

test('the keeper can choose the first year of a log without years', async () => {
  const { days } = await importIntoEmptyStore(createLogWithDates(['31 Dec', '1 Jan']), {
    firstYear: 2020,
  });
  expect(Object.keys(days)).toEqual(['2020-12-31', '2021-01-01']);
});
