import { getLayingChange, getPrecedingRange, summarizeLaying } from '@/domain/laying/summary';

import { createTrailingTimeline } from '../../../support/laying-fixtures';

describe('summarizeLaying', () => {
  test('divides the eggs by the logged days and the short gaps', () => {
    const awayPeriod = { start: '2026-06-28', end: '2026-06-28' };
    const timeline = createTrailingTimeline([null, 4, null, 0, null, 6, null], [awayPeriod]);
    expect(summarizeLaying(timeline)).toEqual({
      eggCount: 10,
      eggsPerDay: 2.5,
      gapDayCount: 1,
      excludedDayCount: 3,
    });
  });

  test('has no average without a counted day', () => {
    expect(summarizeLaying(createTrailingTimeline([null, null])).eggsPerDay).toBeNull();
  });
});

describe('getLayingChange', () => {
  test.each([
    { name: 'a decrease', previous: [4, 4], current: [3, 3], expected: -0.25 },
    { name: 'an excluded day', previous: [4, 4], current: [4, null], expected: 0 },
    { name: 'an increase from 0', previous: [0, 0], current: [1, 0], expected: Infinity },
    { name: 'two periods of 0', previous: [0, 0], current: [0, 0], expected: 0 },
    { name: 'no previous entry', previous: [null, null], current: [3, 3], expected: null },
  ])('is $expected for $name', ({ previous, current, expected }) => {
    expect(getLayingChange(createTrailingTimeline(previous), createTrailingTimeline(current))).toBe(
      expected,
    );
  });
});

test('the preceding range has the same length and no overlap', () => {
  expect(getPrecedingRange({ start: '2024-03-01', end: '2024-03-07' })).toEqual({
    start: '2024-02-23',
    end: '2024-02-29',
  });
});
