import { findFirstEggDate, findLastEggDate, listBirdEntries } from '@/domain/laying/bird-entries';
import type { Bird } from '@/domain/schemas/bird';

import { createHen } from '../../../support/care-records';
import { createCreditedEntry } from '../../../support/laying-fixtures';

const entries = [
  createCreditedEntry('2026-06-01', 3, {}),
  createCreditedEntry('2026-06-02', 3, { Hazel: 1 }),
  { ...createCreditedEntry('2026-06-03', 3, { Hazel: 2 }), flockId: 'orchard' },
  createCreditedEntry('2026-06-04', 3, { Dot: 1 }),
];

function listTotals(bird: Bird) {
  return listBirdEntries(entries, bird).map(({ date, total }) => [date, total]);
}

test('the first egg is the earliest credit', () => {
  expect(findFirstEggDate(entries, 'Hazel')).toBe('2026-06-02');
});

test('the last egg is the latest credit in any flock', () => {
  expect(findLastEggDate(entries, 'Hazel')).toBe('2026-06-03');
});

test('the entries of a bird follow a move to another flock', () => {
  expect(listTotals(createHen('Hazel', { date: '2026-06-03', flockId: 'orchard' }))).toEqual([
    ['2026-06-01', 0],
    ['2026-06-02', 1],
    ['2026-06-03', 2],
  ]);
});

test('a bird has no entry before its arrival or after its sale', () => {
  const maple = {
    ...createHen('Maple', { date: '2026-06-04', status: 'sold' }),
    hatchDate: '2026-06-02',
  };
  expect(listTotals(maple)).toEqual([['2026-06-02', 0]]);
});
