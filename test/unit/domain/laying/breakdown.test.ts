import { getEggBreakdown } from '@/domain/laying/breakdown';
import type { Bird } from '@/domain/schemas/bird';

import { createHen } from '../../../support/care-records';
import { createCreditedEntry, FLOCK_ID, TODAY } from '../../../support/laying-fixtures';

/** The day's total is 10. */
function computeBreakdown(birds: Bird[], credits: Record<string, number>) {
  const entries = [createCreditedEntry(TODAY, 10, credits)];
  return getEggBreakdown({ flockId: FLOCK_ID, entries, birds, today: TODAY });
}

test('hens are in descending order, including a hen with no egg', () => {
  const birds = [createHen('Dot'), createHen('Hazel'), createHen('Maple')];
  expect(computeBreakdown(birds, { Hazel: 1, Maple: 3 }).byHen).toEqual([
    { name: 'Maple', eggCount: 3 },
    { name: 'Hazel', eggCount: 1 },
    { name: 'Dot', eggCount: 0 },
  ]);
});

test('a bird that is not a current hen is listed only if it has credits', () => {
  const birds = [
    createHen('Clover', { date: '2026-01-01', status: 'deceased' }),
    createHen('Olive', { date: '2026-01-01', status: 'sold' }),
    createHen('Rex', { date: '2026-01-01', status: 'rooster' }),
    createHen('Fern', { date: '2026-01-01', flockId: 'orchard' }),
  ];
  expect(computeBreakdown(birds, { Clover: 2 }).byHen).toEqual([{ name: 'Clover', eggCount: 2 }]);
});

test('hens with the same name have separate rows', () => {
  const birds = ['a', 'b'].map((id) => ({ ...createHen('Hazel'), id }));
  expect(computeBreakdown(birds, { a: 2, b: 1 }).byHen).toEqual([
    { name: 'Hazel', eggCount: 2 },
    { name: 'Hazel (2)', eggCount: 1 },
  ]);
});

test.each([
  { breeds: ['Light Sussex', 'light  SUSSEX', 'LightSussex'], expectedName: 'Light Sussex' },
  { breeds: [null, 'unknown', null], expectedName: 'Unknown' },
])('the breeds $breeds form the one group $expectedName', ({ breeds, expectedName }) => {
  const birds = breeds.map((breed, index) => ({ ...createHen(`hen${index}`), breed }));
  expect(computeBreakdown(birds, { hen0: 1, hen1: 2, hen2: 3 }).byBreed).toEqual([
    { name: expectedName, eggCount: 6 },
  ]);
});

test('uncredited eggs are the total minus the credits', () => {
  expect(computeBreakdown([createHen('Hazel')], { Hazel: 3 }).uncreditedCount).toBe(7);
});
