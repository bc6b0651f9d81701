import { getFirstEggLookupRange, getLayRate } from '@/domain/laying/lay-rate';
import type { Bird } from '@/domain/schemas/bird';
import type { EggDay } from '@/domain/schemas/egg-day';

import { createHen } from '../../../support/care-records';
import {
  createCreditedEntry,
  createTrailingTimeline,
  FLOCK_ID,
} from '../../../support/laying-fixtures';

const hazel = createHen('Hazel');

function createHenArrivingOn(date: string, status: Bird['status'] = 'laying'): Bird {
  return { ...createHen('Dot'), status, history: [{ date, status, flockId: FLOCK_ID }] };
}

/** `totals` ends on 30 June. */
function computeRate(totals: (number | null)[], birds: Bird[], firstEggEntries: EggDay[] = []) {
  const timeline = createTrailingTimeline(totals);
  return getLayRate({ flockId: FLOCK_ID, timeline, birds, firstEggEntries });
}

test.each(['laying', 'broody', 'moulting'] as const)('a %s hen is counted', (status) => {
  expect(computeRate([1, 1], [hazel, createHen('Dot', { date: '2026-01-01', status })])).toBe(0.5);
});

test.each(['pointOfLay', 'rooster', 'retired', 'missing', 'sold', 'deceased'] as const)(
  'a flock with only a %s bird has no lay rate',
  (status) => {
    expect(computeRate([1, 1], [createHen('Dot', { date: '2026-01-01', status })])).toBeNull();
  },
);

test('a hen is counted from her arrival', () => {
  expect(computeRate([1, 1, 1, 1], [hazel, createHenArrivingOn('2026-06-30')])).toBe(4 / 5);
});

test('a hen that arrives on an excluded day is counted afterwards', () => {
  expect(computeRate([null, null, 1, 1], [hazel, createHenArrivingOn('2026-06-28')])).toBe(0.5);
});

test('a hen is counted until the day before her sale', () => {
  const dot = createHen('Dot', { date: '2026-06-29', status: 'sold' });
  expect(computeRate([1, 1, 1, 0], [hazel, dot])).toBe(3 / 6);
});

test('a hen is counted only while she is in the flock', () => {
  const dot = createHen('Dot', { date: '2026-06-28', flockId: 'orchard' });
  expect(computeRate([1, 1, 1, 0], [hazel, dot])).toBe(3 / 5);
});

test('a point-of-lay bird is counted from her first credited egg', () => {
  const dot = createHen('Dot', { date: '2026-01-01', status: 'pointOfLay' });
  const firstEggEntries = [createCreditedEntry('2026-06-29', 1, { Dot: 1 })];
  expect(computeRate([1, 1, 1, 0], [hazel, dot], firstEggEntries)).toBe(3 / 6);
});

test('a short gap adds hen-days and an excluded day does not', () => {
  expect(computeRate([null, 1, null, null, 2, null], [hazel])).toBe(3 / 4);
});

test('a collection that began before the first hen arrived is excluded', () => {
  expect(computeRate([2, null, null, 8, 1], [createHenArrivingOn('2026-06-29')])).toBe(1);
});

test('eggs from days with no recorded hen are excluded', () => {
  expect(computeRate([9, 9, 1, 0], [createHenArrivingOn('2026-06-29')])).toBe(0.5);
});

test('the rate is not capped at 100%', () => {
  expect(computeRate([3], [hazel])).toBe(3);
});

describe('getFirstEggLookupRange', () => {
  const range = { start: '2026-06-24', end: '2026-06-30' };

  test('starts at the arrival of a point-of-lay bird', () => {
    expect(
      getFirstEggLookupRange([createHenArrivingOn('2026-04-01', 'pointOfLay')], range).start,
    ).toBe('2026-04-01');
  });

  test('ignores a bird that left point of lay before the range', () => {
    const dot = createHen(
      'Dot',
      { date: '2026-04-01', status: 'pointOfLay' },
      { date: '2026-05-01' },
    );
    expect(getFirstEggLookupRange([dot], range)).toEqual(range);
  });
});
