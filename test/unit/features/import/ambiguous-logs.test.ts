import { addBird } from '@/store/commands/birds';
import { addFlock } from '@/store/commands/flocks';

import { importIntoEmptyStore, openImporter } from '../../../support/import';
import { createLog, writeWorkbook } from '../../../support/spreadsheets';
import { executeOrThrow } from '../../../support/store';

test.each([
  ['Hazel,Dot,Outside?', '1,1,1 / 0,1,0'],
  ['Hazel,Dot,Let out', '1,1,1 / 0,1,0'],
  ['Hazel,Dot,ACV', '1,1,1 / 0,1,0'],
  ['Hazel,Dot,Garden', '1,1,TRUE / 0,1,FALSE'],
  ['Hazel,Dot,Frost', '1,1,1 / 0,1,0'],
  ['Hazel,Dot,Tally', '1,1,1 / 0,1,0'],
  ['A,B,G', '1,1,1 / 0,1,0'],
])('asks whether the last column of %s is a hen', async (headings, rows) => {
  const { previewEggs } = await openImporter();
  expect(await previewEggs(createLog(headings, rows))).toMatchObject({
    status: 'question',
    log: { mappings: [{ ambiguousHenIndexes: [3] }] },
  });
});

test('asks about an unknown column among the columns of stored hens', async () => {
  const { store, flockId, previewEggs } = await openImporter();
  for (const name of ['Hazel', 'Dot']) await store.execute(addBird, { flockId, name });
  const { log } = await previewEggs(createLog('Hazel,Dot,Garden', '1,1,1 / 0,1,0'));
  expect(log.mappings[0].ambiguousHenIndexes).toEqual([3]);
});

test('a column headed with a question mark holds uncredited eggs', async () => {
  expect(await importIntoEmptyStore(createLog('Hazel,Dot,?', '1,1,1'))).toEqual({
    days: { '2025-03-13': 3 },
    credits: { Hazel: 1, Dot: 1 },
    refusedLines: [],
  });
});

test('a hen’s line without a date belongs to the day of the line above', async () => {
  const { days } = await importIntoEmptyStore('Date,Hen\n2025-03-13,Hazel\n,Dot\n2025-03-14,Dot');
  expect(days).toEqual({ '2025-03-13': 2, '2025-03-14': 1 });
});

test('a hen’s line without a date is refused after a blank line', async () => {
  const { refusedLines } = await importIntoEmptyStore('Date,Hen\n2025-03-13,Hazel\n\n,Dot');
  expect(refusedLines).toEqual([4]);
});

test.each([
  'Date,Eggs\nMarch 13, 2025,2\n2025-03-14,1',
  'Date,Weather,Eggs\n2025-03-13,sunny, 12,2\n2025-03-14,rain,1',
])('a line whose count an unquoted comma has moved is refused in log %#', async (content) => {
  expect((await importIntoEmptyStore(content)).refusedLines).toEqual([2]);
});

test('an unquoted comma after the count does not refuse the line', async () => {
  const { days } = await importIntoEmptyStore(createLog('Eggs,Notes', '2,cold, wet'));
  expect(days).toEqual({ '2025-03-13': 2 });
});

test('hens with one name in two flocks each receive their own flock’s eggs', async () => {
  const { store, flockId, importEggs } = await openImporter();
  const barn = await executeOrThrow(store, addFlock, 'Barn');
  await executeOrThrow(store, addBird, { flockId, name: 'Hazel' });
  const barnHen = await executeOrThrow(store, addBird, { flockId: barn.id, name: 'Hazel' });
  await importEggs(createLog('Flock,Hen', 'My flock,Hazel / Barn,Hazel'));
  expect(store.getDay('eggDays', barn.id, '2025-03-14').credits).toEqual({ [barnHen.id]: 1 });
});

test('a month’s total whose label became a date cell is refused', async () => {
  const dayRows = [10, 11, 12, 13, 14].map((day) => [new Date(`2025-03-${day}`), 2]);
  const workbook = await writeWorkbook({
    Log: [['Date', 'Eggs'], ...dayRows, [new Date('2025-03-01'), 10]],
  });
  expect((await importIntoEmptyStore(workbook)).refusedLines).toEqual([7]);
});

test.each([
  ['swapped', '2024-11-03', '2024-12-03'],
  ['correct', '2024-03-11', '2024-03-12'],
])('%s date cells beside dates left as text give the typed days', async (_name, first, second) => {
  const workbook = await writeWorkbook({
    Log: [
      ['Date', 'Eggs'],
      [new Date(first), 1],
      [new Date(second), 2],
      ['13/03/2024', 3],
    ],
  });
  const { days } = await importIntoEmptyStore(workbook);
  expect(days).toEqual({ '2024-03-11': 1, '2024-03-12': 2, '2024-03-13': 3 });
});
