import { isInFlockOn, isTreatable } from '@/domain/flock-membership';

import { createHen } from '../../support/care-records';

test.each([
  ['2026-06-03', true],
  ['2026-06-04', false],
])('isInFlockOn for %s, with a move on 4 June, is %s', (date, expectedResult) => {
  const hen = createHen('Maple', { date: '2026-06-04', flockId: 'orchard' });
  expect(isInFlockOn(hen, 'garden', date)).toBe(expectedResult);
});

test.each([
  ['2026-06-04', true],
  ['2026-06-05', false],
])('isTreatable for %s, with a death on 4 June, is %s', (date, expectedResult) => {
  expect(isTreatable(createHen('Maple', { date: '2026-06-04', status: 'deceased' }), date)).toBe(
    expectedResult,
  );
});
