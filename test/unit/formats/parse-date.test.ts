import { parseDate } from '@/formats/spreadsheet/parse-date';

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
